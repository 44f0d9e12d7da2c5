// Compares the TurboModule's Kotlin and Objective-C++ with the output of `react-native codegen`.
// Usage: tsx scripts/native/checkModuleSignatures.ts CODEGEN_OUTPUT_DIRECTORY

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { codegenConfig } from '../../package.json';

const MODULE_NAME = 'NativeCounterStore';
const SPEC_NAME = `${MODULE_NAME}Spec`;
const KOTLIN_MODULE =
  'android/app/src/main/java/fr/dettoscope/app/store/CounterStoreModule.kt';
const OBJC_MODULE = 'ios/Dettoscope/RCTNativeCounterStore.mm';

/** Collapses whitespace, so that line wrapping makes no difference. */
function readCode(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8').replace(/\s+/g, ' ');
}

function findCaptures(code: string, pattern: RegExp): string[][] {
  const captures = [...code.matchAll(pattern)].map(match => match.slice(1));
  assert(captures.length > 0, `The generated code has no match of ${pattern}.`);
  return captures;
}

function assertContains(path: string, expectedTexts: string[]): void {
  const code = readCode(path);
  for (const text of expectedTexts) {
    assert(code.includes(text), `${path} must contain "${text}".`);
  }
}

/** "String json, Promise promise" gives "json: String, promise: Promise". */
function convertParametersToKotlin(javaParameters: string): string {
  return javaParameters.replace(/(\w+) (\w+)/g, '$2: $1');
}

function checkAndroid(outputDirectory: string): void {
  // The command ignores javaPackageName, which the Gradle build applies.
  const spec = readCode(
    outputDirectory,
    'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs',
    `${SPEC_NAME}.java`,
  );
  const methods = findCaptures(spec, /public abstract void (\w+)\((.*?)\);/g);

  assertContains(KOTLIN_MODULE, [
    `import ${codegenConfig.android.javaPackageName}.${SPEC_NAME} `,
    `: ${SPEC_NAME}(`,
    // ktlint puts each parameter on its own line, with a trailing comma.
    ...methods.map(
      ([name, parameters]) =>
        `override fun ${name}( ${convertParametersToKotlin(parameters)}, ) {`,
    ),
  ]);
}

function checkIos(outputDirectory: string): void {
  const directory = join(outputDirectory, 'build/generated/ios/ReactCodegen');
  const headerPath = `${codegenConfig.name}/${codegenConfig.name}.h`;
  const header = readCode(directory, headerPath);
  const [[protocolBody]] = findCaptures(
    header,
    new RegExp(`@protocol ${SPEC_NAME} (.*?)@end`, 'g'),
  );
  const methods = findCaptures(protocolBody, /(- \(.*?);/g);
  const [[jsiClass]] = findCaptures(header, /(\w+) : public ObjCTurboModule/g);
  const [[providerClass]] = findCaptures(
    readCode(directory, 'RCTModuleProviders.mm'),
    new RegExp(`@"${MODULE_NAME}": @"(\\w+)"`, 'g'),
  );

  assertContains(OBJC_MODULE, [
    `#import <${headerPath}>`,
    `@interface ${providerClass} : NSObject <${SPEC_NAME}>`,
    `@implementation ${providerClass} `,
    `moduleName { return @"${MODULE_NAME}"; }`,
    `std::make_shared<facebook::react::${jsiClass}>`,
    ...methods.map(([signature]) => `${signature} {`),
  ]);
}

checkAndroid(process.argv[2]);
checkIos(process.argv[2]);
console.log(`${MODULE_NAME} matches the generated spec on both platforms.`);
