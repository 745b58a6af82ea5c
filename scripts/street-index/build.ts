// Command line of `npm run build:street-index`.

import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildStreetIndex } from './buildStreetIndex';
import { DEFAULT_INDEX_FILE, MUNICIPALITIES, REGISTER_FEED_URL } from './config';
import { downloadRegisterSources } from './downloadRegisters';
import { runCommand } from './errors';
import { readRegisterSource } from './readRegisters';

const USAGE = `Usage: npm run build:street-index -- [options]

Downloads the municipalities in scripts/street-index/config.ts and writes the street index.

  --input <csv or zip>...  Build from local files instead
  --output <file>          Default: src/assets/street-index.json
  --feed-url <url>         Download through another ATOM feed
  --if-missing             Do nothing when the output file exists`;

runCommand(async args => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      input: { type: 'string', multiple: true },
      output: { type: 'string', default: DEFAULT_INDEX_FILE },
      'feed-url': { type: 'string', default: REGISTER_FEED_URL },
      'if-missing': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (values.input === undefined && positionals.length > 0) {
    throw new Error(`Put --input before ${positionals[0]}.\n\n${USAGE}`);
  }
  const inputFiles = [...(values.input ?? []), ...positionals];
  if (inputFiles.some(file => path.resolve(file) === path.resolve(values.output))) {
    throw new Error(`--output ${values.output} is also an input and would be overwritten.`);
  }
  if (values['if-missing'] && existsSync(values.output)) {
    return;
  }

  const sources =
    inputFiles.length > 0
      ? await Promise.all(inputFiles.map(readRegisterSource))
      : await downloadRegisterSources({
          feedUrl: values['feed-url'],
          municipalities: MUNICIPALITIES,
          reportProgress: console.log,
        });
  await buildStreetIndex(sources, values.output, console.log);
});
