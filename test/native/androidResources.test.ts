import { parse } from 'node:path';
import {
  findElements,
  MANIFEST_PATH,
  readResource,
  readXml,
  RESOURCE_DIRECTORY,
  SOURCE_DIRECTORY,
} from './androidProject';
import {
  findCaptures,
  listPaths,
  readPngHeader,
  readText,
} from './projectFiles';

const xmlPaths = listPaths(RESOURCE_DIRECTORY, /\.xml$/);

/** Keys such as `string/app_name`, for the resources that the file at `path` defines. */
function listDefinitions(path: string): string[] {
  const { dir, name } = parse(path);
  const [type] = parse(dir).base.split('-');
  if (type === 'values') {
    return readXml(path).children.map(
      ({ tag, attributes }) =>
        `${tag.replace('string-', '')}/${attributes.name}`,
    );
  }
  const ids = type === 'layout' ? readText(path).match(/(?<=@\+)id\/\w+/g) : [];
  return [`${type}/${name}`, ...(ids ?? [])];
}

function listXmlReferences(path: string): string[] {
  return (
    findElements(readXml(path))
      .flatMap(({ attributes, text }) => [...Object.values(attributes), text])
      .flatMap(value => /^@(\w+\/[\w.]+)$/.exec(value)?.[1] ?? [])
      // AppCompat defines the resources named abc_*.
      .filter(key => !key.includes('/abc_'))
  );
}

function listKotlinReferences(): string[] {
  const source = listPaths(SOURCE_DIRECTORY, /\.kt$/).map(readText).join('\n');
  return findCaptures(source, /(?<!android\.)\bR\.(\w+\.\w+)/g).map(key =>
    key.replace('.', '/'),
  );
}

function listPlaceholders(directory: string): [string, string[]][] {
  return readResource(`${directory}/strings.xml`)
    .children.filter(({ attributes }) => attributes.translatable !== 'false')
    .map(({ attributes, text }) => [
      attributes.name,
      text.match(/%\d\$\w/g) ?? [],
    ]);
}

describe('resources', () => {
  const definitions = listPaths(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(
    listDefinitions,
  );
  const references = [
    ...[MANIFEST_PATH, ...xmlPaths].flatMap(listXmlReferences),
    ...listKotlinReferences(),
  ];

  it('exist for each reference in XML and Kotlin', () => {
    expect(references.filter(key => !definitions.includes(key))).toEqual([]);
  });

  it("include the notification's small icon", () => {
    expect(definitions).toContain('drawable/ic_notification');
  });
});

describe('strings', () => {
  it('have the same names and placeholders in both languages', () => {
    expect(listPlaceholders('values-fr')).toEqual(listPlaceholders('values'));
  });

  it.each(['values', 'values-fr'])(
    'in %s have no unescaped apostrophe, which fails the build',
    directory => {
      const texts = findElements(readResource(`${directory}/strings.xml`)).map(
        ({ text }) => text,
      );

      expect(texts.filter(text => /(?<!\\)'/.test(text))).toEqual([]);
    },
  );
});

it.each(listPaths(`${RESOURCE_DIRECTORY}/layout`, /widget/))(
  '%s has only views that a launcher can inflate',
  path => {
    const tags = findElements(readXml(path)).map(({ tag }) => tag);

    expect(new Set(tags)).toEqual(new Set(['LinearLayout', 'TextView']));
  },
);

describe('the launcher icon', () => {
  it('has the adaptive and monochrome layers', () => {
    const { children } = readResource('mipmap-anydpi-v26/ic_launcher.xml');

    expect(children.map(({ tag }) => tag)).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  it.each([
    ['mdpi', 48],
    ['hdpi', 72],
    ['xhdpi', 96],
    ['xxhdpi', 144],
    ['xxxhdpi', 192],
  ])('has a %s bitmap of %i px', (density, sizePx) => {
    expect(
      readPngHeader(`${RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`),
    ).toMatchObject({ widthPx: sizePx, heightPx: sizePx });
  });
});
