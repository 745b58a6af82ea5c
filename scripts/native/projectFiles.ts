// Reads the project files that the native checks inspect.

import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

interface PackageJson {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig: { android: { javaPackageName: string } };
}

/** Attributes are named without their namespace, and every child element is in an array. */
export type XmlElement = Record<string, unknown>;

export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/fiakr/driver';
export const packageJson = JSON.parse(readText('package.json')) as PackageJson;
export const fontFileNames = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readXml(filePath: string): XmlElement {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(filePath), true);
}

/** Returns the descendants of `element` at a path such as `manifest/application`. */
export function selectElements(element: XmlElement, elementPath: string): XmlElement[] {
  return elementPath
    .split('/')
    .reduce(
      (parents, name) => parents.flatMap(parent => (parent[name] ?? []) as XmlElement[]),
      [element],
    );
}

export function selectAttributes(element: XmlElement, elementPath: string, name: string) {
  return selectElements(element, elementPath).map(descendant => descendant[name]);
}
