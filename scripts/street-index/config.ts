// What the street index covers, where its data comes from and where it is written.

import path from 'node:path';

export interface Municipality {
  /** RÚIAN code (kód obce). */
  code: number;
  /** Used in progress and error messages. */
  name: string;
}

/** The municipalities that `npm run build:street-index` downloads. */
export const MUNICIPALITIES: Municipality[] = [{ code: 554782, name: 'Praha' }];

export const REGISTER_FEED_URL = 'https://atom.cuzk.gov.cz/RUIAN-CSV-ADR-OB/RUIAN-CSV-ADR-OB.xml';

export const DEFAULT_INDEX_FILE = path.resolve(__dirname, '../../src/assets/street-index.json');
