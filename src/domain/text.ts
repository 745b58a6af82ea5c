// Normalisation of text that people type or paste.

/** Composes accents, drops invisible characters and turns whitespace and controls into one space. */
export function normalizeText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trimEnd();
}

/** Breaks at spaces, and inside a word only when the word exceeds `width`. */
export function wrapText(text: string, width: number): string[] {
  const linePattern = new RegExp(`\\S.{0,${width - 1}}(?= |$)|\\S{${width}}`, 'g');
  return text.match(linePattern) ?? [];
}
