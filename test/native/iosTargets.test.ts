import { basename } from 'node:path';
import { version } from '../../package.json';
import { findCaptures, listPaths, pathExists, readText } from './projectFiles';
import {
  CONFIGURATION_NAMES,
  getBuildPhases,
  getBuildSettings,
  getTarget,
  getTargetId,
  listPhasePaths,
  objects,
  PBXPROJ_PATH,
  readInfoPlist,
  readPlist,
  readSwiftSources,
  TARGET_NAMES,
} from './xcodeProject';

const SOURCE_PATTERN = /\.(swift|mm)$/;
const RESOURCE_PATTERN = /\.(strings|storyboard|xcassets|xcprivacy)$/;
const SCHEME_PATH =
  'ios/Dettoscope.xcodeproj/xcshareddata/xcschemes/Dettoscope.xcscheme';

it.each([PBXPROJ_PATH, SCHEME_PATH])('%s names only defined objects', path => {
  const ids = findCaptures(readText(path), /\b([0-9A-F]{24})\b/g);

  expect(ids.filter(id => !objects[id])).toEqual([]);
});

describe.each(TARGET_NAMES)('target %s', name => {
  const listTargetPaths = (pattern: RegExp) =>
    [`ios/${name}`, 'ios/Shared']
      .flatMap(directory => listPaths(directory, pattern))
      .sort();
  const resourcePaths = listPhasePaths(name, 'Resources');
  const fontPaths = resourcePaths.filter(path => path.endsWith('.ttf'));

  it('compiles its own sources and the shared ones', () => {
    expect(listPhasePaths(name, 'Sources')).toEqual(
      listTargetPaths(SOURCE_PATTERN),
    );
  });

  it('copies its own resources and the shared ones', () => {
    expect(resourcePaths.filter(path => !fontPaths.includes(path))).toEqual(
      listTargetPaths(RESOURCE_PATTERN),
    );
  });

  it('copies each font that it registers', () => {
    expect(fontPaths.filter(pathExists).map(path => basename(path))).toEqual(
      readInfoPlist(name).UIAppFonts,
    );
  });

  it('has one entry point', () => {
    expect(readSwiftSources(name).match(/^@main$/gm)).toHaveLength(1);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist(`ios/${name}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  describe.each(CONFIGURATION_NAMES)('in %s', configurationName => {
    const settings = getBuildSettings(name, configurationName);

    it('is entitled to the App Group that the code opens', () => {
      const identifiers = findCaptures(
        readText('ios/Shared/AppGroup.swift'),
        /identifier = "(.+)"/g,
      );

      expect(readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
        'com.apple.security.application-groups': identifiers,
      });
    });

    it('has the version of package.json', () => {
      expect(settings.MARKETING_VERSION).toBe(version);
    });

    it('has the deployment target of the Podfile', () => {
      const [podTarget] = findCaptures(
        readText('ios/Podfile'),
        /platform :ios, '(.+)'/g,
      );

      expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(
        Number(podTarget),
      );
    });
  });
});

describe('the widget extension', () => {
  const appPhases = getBuildPhases('Dettoscope');
  const embedIndex = appPhases.findIndex(
    ({ isa }) => isa === 'PBXCopyFilesBuildPhase',
  );

  it('is a WidgetKit extension', () => {
    expect(getTarget('DebtWidget').productType).toBe(
      'com.apple.product-type.app-extension',
    );
    expect(readInfoPlist('DebtWidget').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('is built before the app', () => {
    const dependencies = getTarget('Dettoscope').dependencies.map(
      (id: string) => objects[id].target,
    );

    expect(dependencies).toEqual([getTargetId('DebtWidget')]);
  });

  it('is embedded in the PlugIns directory of the app', () => {
    const { dstSubfolderSpec, files } = appPhases[embedIndex];

    expect(dstSubfolderSpec).toBe(13);
    expect(files.map((id: string) => objects[id].fileRef)).toEqual([
      getTarget('DebtWidget').productReference,
    ]);
  });

  it('is embedded directly after Resources, which avoids a build cycle', () => {
    expect(appPhases[embedIndex - 1].isa).toBe('PBXResourcesBuildPhase');
  });

  it.each(CONFIGURATION_NAMES)('extends the bundle id in %s', configuration => {
    const bundleIds = TARGET_NAMES.map(
      name => getBuildSettings(name, configuration).PRODUCT_BUNDLE_IDENTIFIER,
    );

    expect(bundleIds).toEqual([
      'fr.dettoscope.app',
      'fr.dettoscope.app.widget',
    ]);
  });
});
