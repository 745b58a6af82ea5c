// The meter's character set, Windows-1250, and its line width.

import transliterate from '@sindresorhus/transliterate';
import { decode } from 'windows-1250';
import { normalizeText } from '../../../domain/text';

export const PRINTER_LINE_WIDTH = 32;

const FRACTION_SLASH = '\u2044';
const CODE_PAGE = new Set(decode(Uint8Array.from({ length: 256 }, (_, byte) => byte)));

function isInCodePage(text: string): boolean {
  return [...text].every(character => CODE_PAGE.has(character));
}

function replaceCharacter(character: string): string {
  if (CODE_PAGE.has(character)) return character;
  // NFKD spells out ligatures, fractions and full-width forms, and separates marks from letters.
  const baseText = character.normalize('NFKD').replace(/\p{M}/gu, '').replace(FRACTION_SLASH, '/');
  const replacement = [character, baseText].map(text => transliterate(text)).find(isInCodePage);
  return replacement ?? '?';
}

/** Removes control characters and transliterates what the printer lacks, or prints it as `?`. */
export function toPrinterText(text: string): string {
  return normalizeText([...normalizeText(text)].map(replaceCharacter).join(''));
}
