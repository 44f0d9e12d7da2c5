import { parse as parsePbxproj } from '@bacons/xcode/json';
import { posix } from 'node:path';
import { parse as parsePlist } from 'plist';
import { readText } from './projectFiles';

/** A value of project.pbxproj or of a property list. Neither format has a schema. */
type Dictionary = Record<string, any>;

export const TARGET_NAMES = ['Dettoscope', 'DebtWidget'] as const;
export const CONFIGURATION_NAMES = ['Debug', 'Release'] as const;
export const PBXPROJ_PATH = 'ios/Dettoscope.xcodeproj/project.pbxproj';

export type TargetName = (typeof TARGET_NAMES)[number];

const pbxproj: Dictionary = parsePbxproj(readText(PBXPROJ_PATH));

export const objects: Record<string, Dictionary> = pbxproj.objects;
export const project = objects[pbxproj.rootObject];

export function getTargetId(name: TargetName): string {
  return project.targets.find((id: string) => objects[id].name === name);
}

export function getTarget(name: TargetName): Dictionary {
  return objects[getTargetId(name)];
}

export function getBuildPhases(name: TargetName): Dictionary[] {
  return getTarget(name).buildPhases.map((id: string) => objects[id]);
}

/** The target's settings over the project's. */
export function getBuildSettings(
  name: TargetName,
  configurationName = 'Release',
): Dictionary {
  const [projectSettings, targetSettings] = [project, getTarget(name)].map(
    owner =>
      objects[owner.buildConfigurationList].buildConfigurations
        .map((id: string) => objects[id])
        .find((item: Dictionary) => item.name === configurationName)
        .buildSettings,
  );
  return { ...projectSettings, ...targetSettings };
}

function resolvePath(id: string): string {
  if (id === project.mainGroup) {
    return 'ios';
  }
  const parentId = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  if (!parentId) {
    throw new Error(`Object ${id} is in no group.`);
  }
  return posix.join(resolvePath(parentId), objects[id].path ?? '');
}

/** A localized file gives one path per language. */
export function listPhasePaths(
  name: TargetName,
  phase: 'Sources' | 'Resources',
): string[] {
  return getBuildPhases(name)
    .filter(({ isa }) => isa === `PBX${phase}BuildPhase`)
    .flatMap(({ files }): string[] => files)
    .map((buildFileId): string => objects[buildFileId].fileRef)
    .flatMap((fileId): string[] => objects[fileId].children ?? [fileId])
    .map(resolvePath)
    .sort();
}

export function readSwiftSources(name: TargetName): string {
  return listPhasePaths(name, 'Sources')
    .filter(path => path.endsWith('.swift'))
    .map(readText)
    .join('\n');
}

export function readPlist(path: string): Dictionary {
  return parsePlist(readText(path)) as Dictionary;
}

export function readInfoPlist(name: TargetName): Dictionary {
  return readPlist(`ios/${getBuildSettings(name).INFOPLIST_FILE}`);
}

/** Throws on a line that is not one `"key" = "value";` entry. */
export function readStrings(path: string): Record<string, string> {
  const entries = readText(path)
    .trim()
    .split('\n')
    .map(line => {
      const match = /^"([^"]+)" = "([^"]+)";$/.exec(line);
      if (!match) {
        throw new Error(`${path} has an invalid line: ${line}`);
      }
      return [match[1], match[2]];
    });
  return Object.fromEntries(entries);
}
