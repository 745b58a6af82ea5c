// Parses one CSV file of the address register.

import { TextDecoder } from 'node:util';
import { parse } from 'csv-parse/sync';
import {
  parseRegisterRow,
  REQUIRED_COLUMNS,
  type AddressPoint,
  type RegisterRow,
} from './parseRegisterRow';

const MAX_QUOTED_HEADER_LENGTH = 60;

export interface RegisterContent {
  points: AddressPoint[];
  /** Rows without coordinates. */
  skippedRowCount: number;
}

function validateHeader(header: string[]): string[] {
  const missingColumn = REQUIRED_COLUMNS.find(column => !header.includes(column));
  if (missingColumn !== undefined) {
    const headerStart = JSON.stringify(header.join(';').slice(0, MAX_QUOTED_HEADER_LENGTH));
    throw new Error(
      `the header has no column "${missingColumn}". The file must be encoded as Windows-1250 ` +
        `(not UTF-8), separated by semicolons, and start with the header. It starts ${headerStart}`,
    );
  }
  const repeatedColumn = REQUIRED_COLUMNS.find(
    column => header.indexOf(column) !== header.lastIndexOf(column),
  );
  if (repeatedColumn !== undefined) {
    throw new Error(`the header repeats the column "${repeatedColumn}"`);
  }
  return header;
}

export function parseRegisterCsv(bytes: Uint8Array): RegisterContent {
  const text = new TextDecoder('windows-1250').decode(bytes);
  if (text.trim() === '') {
    throw new Error('the file is empty');
  }
  const content: RegisterContent = { points: [], skippedRowCount: 0 };

  function addRow(row: RegisterRow, lineNumber: number): void {
    try {
      const point = parseRegisterRow(row);
      if (point === null) {
        content.skippedRowCount += 1;
      } else {
        content.points.push(point);
      }
    } catch (cause) {
      throw new Error(`line ${lineNumber}`, { cause });
    }
  }

  parse<RegisterRow>(text, {
    delimiter: ';',
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: validateHeader,
    trim: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (row, { lines }) => {
      addRow(row, lines);
      return null;
    },
  });
  return content;
}
