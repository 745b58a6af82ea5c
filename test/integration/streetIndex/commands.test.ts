// The build and geocode commands, run as processes.

import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FIXTURE_FILE, FIXTURE_ZIP } from '../../unit/streetIndex/registerFixture';
import { ARCHIVE_PATH, startFeedServer } from './feedServer';

const SCRIPT_DIRECTORY = path.join(__dirname, '../../../scripts/street-index');
const PREVIOUS_INDEX = 'previous index';

let directory;
let indexFile;
let server;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'street-index-'));
  indexFile = path.join(directory, 'any name.bin');
  writeFileSync(indexFile, PREVIOUS_INDEX);
  server = await startFeedServer();
});

afterEach(async () => {
  rmSync(directory, { recursive: true });
  await server.stop();
});

function runScript(script, args) {
  const nodeArgs = ['--import', 'tsx', path.join(SCRIPT_DIRECTORY, script), ...args];
  return new Promise(resolve => {
    execFile(process.execPath, nodeArgs, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

function runBuild(...args) {
  return runScript('build.ts', ['--feed-url', server.feedUrl, '--output', indexFile, ...args]);
}

function runGeocode(...args) {
  return runScript('geocode.ts', ['--index', indexFile, ...args]);
}

function readIndexText() {
  return readFileSync(indexFile, 'utf8');
}

describe('build', () => {
  test('downloads the configured municipalities', async () => {
    await runBuild();
    expect(JSON.parse(readIndexText()).coverage).toEqual({
      municipalities: ['Praha'],
      addressCount: 5,
      dataDate: '2026-09-30',
    });
  });

  test('reports the progress of several inputs', async () => {
    const { stdout } = await runBuild('--input', FIXTURE_FILE, FIXTURE_FILE);
    expect(stdout).toMatch(/\(2\/2\).*skipped without coordinates: 1.*duplicates removed: 5/s);
  });

  test('keeps the previous index when the download is truncated', async () => {
    server.routes[ARCHIVE_PATH] = FIXTURE_ZIP.slice(0, 100);
    expect(await runBuild()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('is truncated'),
    });
    expect(readIndexText()).toBe(PREVIOUS_INDEX);
  });

  test('keeps the previous index when one input is missing', async () => {
    const { stderr } = await runBuild('--input', FIXTURE_FILE, 'missing.csv');
    expect(stderr).toContain('Cannot read missing.csv');
    expect(readIndexText()).toBe(PREVIOUS_INDEX);
  });

  test('refuses to overwrite an input', async () => {
    expect((await runBuild('--input', indexFile)).stderr).toContain('is also an input');
  });

  test('with --if-missing keeps an existing index', async () => {
    expect((await runBuild('--if-missing')).exitCode).toBe(0);
    expect(readIndexText()).toBe(PREVIOUS_INDEX);
  });

  test('with --if-missing writes a missing index and nothing else', async () => {
    rmSync(indexFile);
    await runBuild('--if-missing');
    expect(readdirSync(directory)).toEqual(['any name.bin']);
  });
});

describe('geocode', () => {
  test('prints one JSON line per point, with null for unknown', async () => {
    await runBuild('--input', FIXTURE_FILE);
    const { stdout } = await runGeocode('50.087,14.421', '-33.9,151.2');
    expect(
      stdout
        .trim()
        .split('\n')
        .map(line => JSON.parse(line)),
    ).toEqual([
      {
        street: 'Staroměstské náměstí',
        houseNumber: '900/22',
        suggestions: [
          { street: 'Staroměstské náměstí', houseNumber: '900/22' },
          { street: 'Staroměstské náměstí', houseNumber: '901/24a' },
          { street: 'Železná', houseNumber: '902/2' },
          { street: 'Kožná', houseNumber: '903' },
        ],
      },
      { street: null, houseNumber: null, suggestions: [] },
    ]);
  });

  test('names the command that builds a missing index', async () => {
    rmSync(indexFile);
    expect(await runGeocode('50,14')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('npm run build:street-index'),
    });
  });

  test('names an unreadable index', async () => {
    expect((await runGeocode('50,14')).stderr).toContain(
      `Cannot read the street index ${indexFile}`,
    );
  });
});
