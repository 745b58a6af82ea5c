// Checks Info.plist, the privacy manifest and the Xcode project.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'plist';
import { APPLICATION_ID, SUMUP } from '../../src/config/paymentApps';
import { fontFileNames, packageJson, readText } from './projectFiles';

const APP_DIRECTORY = 'ios/Fiakr';
const PURPOSE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

function readPlist(fileName: string): Record<string, unknown> {
  return parse(readText(`${APP_DIRECTORY}/${fileName}`)) as Record<string, unknown>;
}

function readPurposeStrings(language: string): Record<string, string> {
  const text = readText(`${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(match => match.slice(1)),
  );
}

function getScheme(url: string): string {
  return new URL(url).protocol.replace(':', '');
}

export function checkIos(): void {
  const info = readPlist('Info.plist');
  const project = readText('ios/Fiakr.xcodeproj/project.pbxproj');

  function listBuildSettingValues(name: string) {
    const matches = project.matchAll(new RegExp(`${name} = "?([^";]+)"?;`, 'g'));
    return [...new Set([...matches].map(([, value]) => value))];
  }

  test('iOS requires Bluetooth Low Energy and keeps it running in the background', () => {
    assert.deepEqual(info.UIRequiredDeviceCapabilities, ['arm64', 'bluetooth-le']);
    assert.deepEqual(info.UIBackgroundModes, ['bluetooth-central']);
  });

  test('iOS declares exactly the permissions that the app uses', () => {
    const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), PURPOSE_KEYS);
    assert.match(
      readText('ios/Podfile'),
      /setup_permissions\(\['Bluetooth', 'LocationAccuracy', 'LocationWhenInUse'\]\)/,
    );
  });

  test('every iOS purpose string is in English and Czech', () => {
    const english = readPurposeStrings('en');
    assert.deepEqual(english, {
      ...Object.fromEntries(PURPOSE_KEYS.map(key => [key, info[key]])),
      ...(info.NSLocationTemporaryUsageDescriptionDictionary as object),
    });
    assert.deepEqual(Object.keys(readPurposeStrings('cs')), Object.keys(english));
  });

  test('iOS can see SumUp and receives its callback URL', () => {
    const urlTypes = info.CFBundleURLTypes as { CFBundleURLSchemes: string[] }[];
    assert.deepEqual(info.LSApplicationQueriesSchemes, [getScheme(SUMUP.paymentUrl)]);
    assert.deepEqual(urlTypes[0]?.CFBundleURLSchemes, [getScheme(SUMUP.callbackUrlPrefix)]);

    const hostCheck = `url.host == "${new URL(SUMUP.callbackUrlPrefix).host}"`;
    const appDelegate = readText(`${APP_DIRECTORY}/AppDelegate.swift`);
    assert.ok(appDelegate.includes(hostCheck), `AppDelegate.swift lacks ${hostCheck}`);
  });

  test('iOS takes the affiliate key from the environment', () => {
    assert.equal(info.SumUpAffiliateKey, '$(SUMUP_AFFILIATE_KEY)');
    assert.deepEqual(listBuildSettingValues('SUMUP_AFFILIATE_KEY'), []);
  });

  test('iOS keeps the database in the directory that is excluded from backups', () => {
    assert.equal(info.RNNitroSQLite_DatabaseLocation, 'ApplicationSupport');
    assert.match(readText(`${APP_DIRECTORY}/AppDelegate.swift`), /isExcludedFromBackup = true/);
  });

  test('iOS is portrait only', () => {
    assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait']);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    const privacy = readPlist('PrivacyInfo.xcprivacy');
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  });

  test('the Xcode project bundles the fonts, purpose strings and privacy manifest', () => {
    assert.deepEqual([...(info.UIAppFonts as string[])].sort(), fontFileNames);
    for (const name of [...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']) {
      assert.ok(project.includes(`/* ${name} in Resources */,`), `${name} is not a resource`);
    }
  });

  test('the Xcode project has the application ID and the version of package.json', () => {
    assert.deepEqual(listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [APPLICATION_ID]);
    assert.deepEqual(listBuildSettingValues('MARKETING_VERSION'), [packageJson.version]);
  });
}
