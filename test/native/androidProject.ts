import { XMLParser } from 'fast-xml-parser';
import { readText } from './projectFiles';

export const SOURCE_DIRECTORY = 'android/app/src/main/java';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const GRADLE_PATH = 'android/app/build.gradle';

export interface XmlElement {
  tag: string;
  /** Keys have no namespace prefix: `android:name` is `name`. */
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** One key is the tag, and `:@` holds the attributes. */
type ParsedNode = Record<string, any>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
});

function convertNode({
  ':@': attributes = {},
  ...rest
}: ParsedNode): XmlElement {
  const [[tag, nodes]]: [string, ParsedNode[]][] = Object.entries(rest);
  return {
    tag,
    attributes,
    text: nodes.map(node => node['#text'] ?? '').join(''),
    children: nodes.filter(node => !('#text' in node)).map(convertNode),
  };
}

/** Returns the root element. Throws for XML that is not well formed. */
export function readXml(path: string): XmlElement {
  return convertNode(parser.parse(readText(path), true)[0]);
}

export function readResource(relativePath: string): XmlElement {
  return readXml(`${RESOURCE_DIRECTORY}/${relativePath}`);
}

/** Lists `element` and its descendants, or only those with one of `tags`. */
export function findElements(
  element: XmlElement,
  ...tags: string[]
): XmlElement[] {
  const descendants = element.children.flatMap(child =>
    findElements(child, ...tags),
  );
  const isMatch = tags.length === 0 || tags.includes(element.tag);
  return isMatch ? [element, ...descendants] : descendants;
}

export function listAttribute(
  element: XmlElement,
  tag: string,
  attribute: string,
): string[] {
  return findElements(element, tag).flatMap(
    ({ attributes }) => attributes[attribute] ?? [],
  );
}
