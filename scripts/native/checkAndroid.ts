// Checks the Android manifests, resources and build file.

import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { SUMUP, SWITCHIO } from '../../src/config/paymentApps';
import {
  KOTLIN_DIRECTORY,
  readText,
  readXml,
  selectAttributes,
  selectElements,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

/** Returns the attributes of the manifest's `data` element that matches `url`. */
function toDataElement(url: string) {
  const { protocol, host } = new URL(url);
  return { scheme: protocol.replace(':', ''), host };
}

function listFiles(directory: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return names.map(name => path.join(directory, name));
}

export function checkAndroid(): void {
  const manifest = readXml(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`);
  const select = (elementPath: string) => selectElements(manifest, `manifest/${elementPath}`);
  const findByName = (elementPath: string, name: string) =>
    select(elementPath).find(element => element.name === name);

  test('Android declares exactly the permissions that the app uses', () => {
    const names = select('uses-permission').map(permission => permission.name);
    assert.deepEqual(names.sort(), EXPECTED_PERMISSIONS);
  });

  test('Android scans without location and keeps GPS on every version', () => {
    const scan = findByName('uses-permission', 'android.permission.BLUETOOTH_SCAN');
    const location = findByName('uses-permission', 'android.permission.ACCESS_FINE_LOCATION');
    assert.equal(scan?.usesPermissionFlags, 'neverForLocation');
    assert.equal(location?.maxSdkVersion, undefined);
  });

  test('Android requires Bluetooth Low Energy', () => {
    assert.equal(findByName('uses-feature', 'android.hardware.bluetooth_le')?.required, 'true');
  });

  test('the Android release removes INTERNET', () => {
    const release = readXml(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`);
    assert.deepEqual(selectElements(release, 'manifest/uses-permission'), [
      { name: 'android.permission.INTERNET', node: 'remove' },
    ]);
  });

  test('Android can see both payment apps', () => {
    assert.deepEqual(select('queries/intent/action'), [{ name: SWITCHIO.intentAction }]);
    assert.deepEqual(select('queries/intent/data'), [toDataElement(SWITCHIO.paymentUrl)]);
    assert.deepEqual(select('queries/package'), [{ name: SUMUP.androidPackage }]);
  });

  test('Android routes the callback URL to SumUpCallbackActivity', () => {
    const activity = findByName('application/activity', '.payments.SumUpCallbackActivity') ?? {};
    assert.deepEqual(selectElements(activity, 'intent-filter/data'), [
      toDataElement(SUMUP.callbackUrlPrefix),
    ]);
  });

  test('MainActivity is portrait and leaves a payment activity open on relaunch', () => {
    const activity = findByName('application/activity', '.MainActivity');
    assert.equal(activity?.screenOrientation, 'portrait');
    assert.equal(activity?.launchMode, 'singleTop');
  });

  test('ShiftService is private and has both foreground types', () => {
    const service = findByName('application/service', '.shift.ShiftService');
    assert.equal(service?.exported, 'false');
    assert.equal(service?.foregroundServiceType, 'connectedDevice|location');
  });

  test('Android excludes the app data from backups and transfers', () => {
    const [application] = select('application');
    assert.equal(application?.allowBackup, 'false');
    assert.equal(application?.dataExtractionRules, '@xml/data_extraction_rules');

    const rules = readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
    for (const section of ['cloud-backup', 'device-transfer']) {
      const domains = selectAttributes(rules, `data-extraction-rules/${section}/exclude`, 'domain');
      assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref']);
    }
  });

  test('every Android component has its Kotlin file', () => {
    for (const { name } of ['', '/activity', '/service'].flatMap(child =>
      select(`application${child}`),
    )) {
      const filePath = `${KOTLIN_DIRECTORY}${String(name).replaceAll('.', '/')}.kt`;
      assert.ok(existsSync(filePath), `${filePath} is missing`);
    }
  });

  test('every image that Android refers to exists', () => {
    const resourceFiles = listFiles(RESOURCE_DIRECTORY);
    const sourceText = listFiles(`${SOURCE_DIRECTORY}/main`)
      .filter(file => /\.(kt|xml)$/.test(file) && !file.includes('/drawable/'))
      .map(readText)
      .join('\n');

    for (const [, type, name] of sourceText.matchAll(/(?:@|R\.)(drawable|mipmap)[/.](\w+)/g)) {
      const pattern = new RegExp(`/${type}[^/]*/${name}\\.`);
      assert.ok(
        resourceFiles.some(file => pattern.test(file)),
        `${type}/${name} is missing`,
      );
    }
  });

  test('Android draws edge to edge', () => {
    assert.match(readText('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);
  });

  test('the Android release is never signed with the debug key', () => {
    assert.doesNotMatch(readText('android/app/build.gradle'), /signingConfigs\.debug/);
  });
}
