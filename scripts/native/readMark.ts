import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

export interface StrokedPath {
  pathData: string;
  strokeWidth: number;
}

/** The white symbol of the icon, in a square of `size` units. */
export interface Mark {
  size: number;
  paths: StrokedPath[];
}

interface MarkSvg {
  svg: { viewBox: string; path: { d: string; 'stroke-width': string }[] };
}

export function readMark(svgPath: string): Mark {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name === 'path',
  });
  const { svg }: MarkSvg = parser.parse(readFileSync(svgPath, 'utf8'));
  return {
    size: Number(svg.viewBox.split(' ')[2]),
    paths: svg.path.map(path => ({
      pathData: path.d,
      strokeWidth: Number(path['stroke-width']),
    })),
  };
}
