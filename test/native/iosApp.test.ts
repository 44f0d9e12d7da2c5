import { findCaptures, readText } from './projectFiles';
import { readInfoPlist, readSwiftSources } from './xcodeProject';

const info = readInfoPlist('Dettoscope');

it('declares a scene delegate that exists', () => {
  const [{ UISceneDelegateClassName }] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [className] = findCaptures(
    readSwiftSources('Dettoscope'),
    /class (\w+): UIResponder, UIWindowSceneDelegate/g,
  );

  expect(UISceneDelegateClassName).toBe(`$(PRODUCT_MODULE_NAME).${className}`);
});

it('permits the task of react-native-background-fetch', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

it('asks for no protected resource', () => {
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual([]);
});

it('starts with a light status bar that React Native can control', () => {
  expect(info).toMatchObject({
    UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    UIViewControllerBasedStatusBarAppearance: false,
  });
});

it('declares in Objective-C the class and selector that Swift exports', () => {
  const exportedNames = findCaptures(
    readText('ios/Dettoscope/CounterStore.swift'),
    /@objc\((.+)\)/g,
  );
  const objcSource = readText('ios/Dettoscope/RCTNativeCounterStore.mm');
  const [className] = findCaptures(objcSource, /@interface (\w+).*\n\+/g);
  const [declaration] = findCaptures(objcSource, /^\+ \(BOOL\)(.+);$/gm);
  const selector = findCaptures(declaration, /(\w+:)/g).join('');

  expect([className, selector]).toEqual(exportedNames);
});
