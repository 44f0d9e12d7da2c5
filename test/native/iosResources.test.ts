import { parse } from 'node:path';
import {
  findCaptures,
  listPaths,
  pathExists,
  readPngHeader,
  readText,
} from './projectFiles';
import {
  getBuildSettings,
  listPhasePaths,
  project,
  readInfoPlist,
  readStrings,
  readSwiftSources,
  TARGET_NAMES,
  type TargetName,
} from './xcodeProject';

const PLACEHOLDER_PATTERN = /%@|%lld|\$\{applicationName\}/g;

function listAssetSets(name: TargetName): string[] {
  return listPhasePaths(name, 'Resources')
    .filter(path => path.endsWith('.xcassets'))
    .flatMap(catalog => listPaths(catalog, /\.\w+set$/));
}

function listAssetNames(name: TargetName): string[] {
  return listAssetSets(name).map(path => parse(path).name);
}

function listPlaceholders(path: string): [string, string[]][] {
  return Object.entries(readStrings(path)).map(([key, value]) => [
    key,
    value.match(PLACEHOLDER_PATTERN) ?? [],
  ]);
}

/** Gives each placeholder and each Swift interpolation the same form. */
function normalizeTexts(texts: string[]): string[] {
  const normalized = texts.map(text =>
    text.replace(/\\\(.+?\)/g, '%@').replace(PLACEHOLDER_PATTERN, '%@'),
  );
  return [...new Set(normalized)].sort();
}

describe('strings', () => {
  const englishPaths = TARGET_NAMES.flatMap(name =>
    listPaths(`ios/${name}/en.lproj`, /\.strings$/),
  );

  it('are in regions that the project knows', () => {
    expect(project.knownRegions).toEqual(expect.arrayContaining(['en', 'fr']));
  });

  it.each(englishPaths)('%s has the French keys and placeholders', path => {
    expect(listPlaceholders(path)).toEqual(
      listPlaceholders(path.replace('en.lproj', 'fr.lproj')),
    );
  });

  it.each([
    {
      name: 'Dettoscope' as const,
      table: 'Localizable',
      pattern:
        /(?:Resource = |Description\(|IntentDialog\(|shortTitle: )"(.+)"/g,
    },
    {
      name: 'Dettoscope' as const,
      table: 'AppShortcuts',
      pattern: /"(.*\\\(\.applicationName\).*)"/g,
    },
    {
      name: 'DebtWidget' as const,
      table: 'Localizable',
      pattern: /(?:Text|DisplayName|description)\("(.+)"\)/g,
    },
  ])('$name/$table has the texts of the code', ({ name, table, pattern }) => {
    const keys = Object.keys(
      readStrings(`ios/${name}/en.lproj/${table}.strings`),
    );

    expect(normalizeTexts(keys)).toEqual(
      normalizeTexts(findCaptures(readSwiftSources(name), pattern)),
    );
  });

  it('put the app name in each Siri phrase', () => {
    const [phraseList] = findCaptures(
      readSwiftSources('Dettoscope'),
      /phrases: \[([^\]]+)\]/g,
    );

    for (const phrase of findCaptures(phraseList, /"(.+)"/g)) {
      expect(phrase).toContain('\\(.applicationName)');
    }
  });

  it.each([
    ['en', 'Debt of France'],
    ['fr', 'Dette de la France'],
  ])('give the app a synonym in %s', (language, expected) => {
    const [{ INAlternativeAppName }] =
      readInfoPlist('Dettoscope').INAlternativeAppNames;
    const strings = readStrings(
      `ios/Dettoscope/${language}.lproj/InfoPlist.strings`,
    );

    expect(strings[INAlternativeAppName]).toBe(expected);
  });
});

describe('assets', () => {
  it.each(TARGET_NAMES)('named in the code of %s exist', name => {
    const usedNames = findCaptures(
      readSwiftSources(name),
      /(?:Color\(|named: |decorative: )"(\w+)"/g,
    );

    expect(listAssetNames(name)).toEqual(expect.arrayContaining(usedNames));
  });

  it('named in the launch screen exist', () => {
    const { UILaunchStoryboardName } = readInfoPlist('Dettoscope');
    const usedNames = findCaptures(
      readText(`ios/Dettoscope/${UILaunchStoryboardName}.storyboard`),
      / image="(\w+)"/g,
    );

    expect(listAssetNames('Dettoscope')).toEqual(
      expect.arrayContaining(usedNames),
    );
  });

  it.each(
    listAssetSets('Dettoscope').filter(path => !path.endsWith('.colorset')),
  )('%s has each image that it lists', directory => {
    const paths = findCaptures(
      readText(`${directory}/Contents.json`),
      /"filename" : "(.+)"/g,
    ).map(filename => `${directory}/${filename}`);

    expect(paths.filter(path => !pathExists(path))).toEqual([]);
  });

  it.each(['light', 'dark'])('include an opaque %s app icon', scheme => {
    const iconName =
      getBuildSettings('Dettoscope').ASSETCATALOG_COMPILER_APPICON_NAME;

    expect(
      readPngHeader(
        `ios/Dettoscope/Images.xcassets/${iconName}.appiconset/${scheme}.png`,
      ),
    ).toEqual({ widthPx: 1024, heightPx: 1024, hasAlpha: false });
  });

  it('include each font that the widget uses', () => {
    const usedFonts = findCaptures(
      readSwiftSources('DebtWidget'),
      /\.custom\("(.+?)"/g,
    ).map(font => `${font}.ttf`);

    expect(new Set(readInfoPlist('DebtWidget').UIAppFonts)).toEqual(
      new Set(usedFonts),
    );
  });
});
