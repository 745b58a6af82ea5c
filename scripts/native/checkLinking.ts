// Checks autolinking, and the Kotlin modules against the code generated from their specs.

import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APPLICATION_ID } from '../../src/config/paymentApps';
import { KOTLIN_DIRECTORY, packageJson, readText } from './projectFiles';
import { runReactNative } from './runReactNative';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
  project: { android: { applicationId: string } };
}

const CODEGEN_DIRECTORY = 'build/codegen';
const KOTLIN_MODULES = {
  NativePaymentHandoffSpec: 'payments/PaymentHandoffModule.kt',
  NativeShiftServiceSpec: 'shift/ShiftServiceModule.kt',
};
const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

/** Returns each abstract method as `name(Type,Type)`, with Kotlin's type names. */
function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract \S+ (\w+)\((.*)\);/g)].map(([, name, parameters]) => {
    const types = [...String(parameters).matchAll(/(\w+) \w+/g)].map(([, type]) => String(type));
    return `${name}(${types.map(type => KOTLIN_TYPES[type] ?? type)})`;
  });
}

function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(([, name, parameters]) => {
    return `${name}(${[...String(parameters).matchAll(/: (\w+)/g)].map(([, type]) => type)})`;
  });
}

export function checkLinking(): void {
  test('autolinking finds every dependency with native code on both platforms', () => {
    const config = JSON.parse(runReactNative('config')) as CliConfig;
    const nativePackages = Object.keys(packageJson.dependencies).filter(
      name => name !== 'react-native' && existsSync(path.join('node_modules', name, 'android')),
    );

    assert.equal(config.project.android.applicationId, APPLICATION_ID);
    assert.deepEqual(Object.keys(config.dependencies).sort(), nativePackages.sort());
    for (const [name, { platforms }] of Object.entries(config.dependencies)) {
      assert.ok(platforms.android && platforms.ios, `${name} is not linked on both platforms`);
    }
  });

  test('the Kotlin modules override every method that codegen declares', () => {
    rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
    runReactNative('codegen', '--platform', 'all', '--outputPath', CODEGEN_DIRECTORY);
    const generatedFiles = readdirSync(CODEGEN_DIRECTORY, { recursive: true, encoding: 'utf8' });

    for (const [specName, kotlinFile] of Object.entries(KOTLIN_MODULES)) {
      const javaFile = generatedFiles.find(file => path.basename(file) === `${specName}.java`);
      assert.ok(javaFile, `codegen did not generate ${specName}.java`);
      const expected = listJavaSignatures(readText(path.join(CODEGEN_DIRECTORY, javaFile)));
      const actual = listKotlinSignatures(readText(path.join(KOTLIN_DIRECTORY, kotlinFile)));

      assert.ok(expected.length > 0, `${specName} declares no method`);
      for (const signature of expected) {
        assert.ok(actual.includes(signature), `${kotlinFile} does not override ${signature}`);
      }
    }
  });

  // The Gradle plugin honours `javaPackageName`. The command line above does not.
  test('the Kotlin modules import their specs from the package that Gradle generates', () => {
    const { javaPackageName } = packageJson.codegenConfig.android;
    for (const [specName, kotlinFile] of Object.entries(KOTLIN_MODULES)) {
      const statement = `import ${javaPackageName}.${specName}\n`;
      const source = readText(path.join(KOTLIN_DIRECTORY, kotlinFile));
      assert.ok(source.includes(statement), `${kotlinFile} lacks ${statement}`);
    }
  });
}
