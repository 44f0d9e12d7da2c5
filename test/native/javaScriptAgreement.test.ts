import { posix } from 'node:path';
import { parseDeepLink } from '@src/domain/deepLink';
import { DARK_PALETTE, LIGHT_PALETTE } from '@src/theme/palettes';
import { FONTS } from '@src/theme/typography';
import { name as componentName } from '../../app.json';
import {
  GRADLE_PATH,
  listAttribute,
  MANIFEST_PATH,
  readResource,
  readXml,
  SOURCE_DIRECTORY,
} from './androidProject';
import { findCaptures, listPaths, pathExists, readText } from './projectFiles';
import { readInfoPlist, readSwiftSources } from './xcodeProject';

const kotlinSource = listPaths(SOURCE_DIRECTORY, /\.kt$/)
  .map(readText)
  .join('\n');

describe('the root component', () => {
  it('is the one that iOS starts', () => {
    expect(
      findCaptures(readSwiftSources('Dettoscope'), /withModuleName: "(\w+)"/g),
    ).toEqual([componentName]);
  });

  it('is the one that Android starts', () => {
    expect(
      findCaptures(kotlinSource, /getMainComponentName.+"(\w+)"/g),
    ).toEqual([componentName]);
  });
});

describe('deep links', () => {
  it.each([
    ['iOS', readSwiftSources('DebtWidget')],
    ['Android', kotlinSource],
  ])('open Counter from the %s widget', (_platform, source) => {
    const urls = findCaptures(source, /"(\w+:\/\/.+?)"/g);

    expect(urls.map(parseDeepLink)).toEqual(['counter']);
  });

  it('use the scheme that iOS registers', () => {
    const [{ CFBundleURLSchemes }] =
      readInfoPlist('Dettoscope').CFBundleURLTypes;

    expect(parseDeepLink(`${CFBundleURLSchemes[0]}://rates`)).toBe('rates');
  });

  it('are those that Android registers', () => {
    const manifest = readXml(MANIFEST_PATH);
    const [scheme] = listAttribute(manifest, 'data', 'scheme');
    const urls = listAttribute(manifest, 'data', 'host').map(
      host => `${scheme}://${host}`,
    );

    expect(urls.map(parseDeepLink)).toEqual(['counter', 'rates']);
  });
});

describe.each(Object.values(FONTS))('font %s', font => {
  it('is registered on iOS', () => {
    expect(readInfoPlist('Dettoscope').UIAppFonts).toContain(`${font}.ttf`);
  });

  it('is an Android asset', () => {
    const [directory] = findCaptures(
      readText(GRADLE_PATH),
      /assets\.srcDir "(.+)"/g,
    );
    const path = posix.join('android/app', directory, `fonts/${font}.ttf`);

    expect(pathExists(path)).toBe(true);
  });
});

describe('colours', () => {
  it.each([
    ['HeaderTop', 'headerTop'],
    ['HeaderBottom', 'headerBottom'],
  ] as const)('of the iOS asset %s follow the palettes', (asset, token) => {
    const { colors } = JSON.parse(
      readText(`ios/Shared/Shared.xcassets/${asset}.colorset/Contents.json`),
    );
    const hexColors = colors.map(
      ({ color }: { color: { components: Record<string, string> } }) => {
        const { red, green, blue } = color.components;
        return `#${red}${green}${blue}`.replaceAll('0x', '');
      },
    );

    expect(hexColors).toEqual([LIGHT_PALETTE[token], DARK_PALETTE[token]]);
  });

  it.each([
    ['values', LIGHT_PALETTE],
    ['values-night', DARK_PALETTE],
  ])('of Android in %s follow the palette', (directory, palette) => {
    const entries = readResource(`${directory}/colors.xml`).children.map(
      ({ attributes, text }) => [
        attributes.name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
        text,
      ],
    );

    expect(palette).toMatchObject(Object.fromEntries(entries));
  });
});
