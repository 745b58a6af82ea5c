// Serves the preview as one bundle, which loads faster than the dev server's separate modules.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIG_FILE = path.resolve(__dirname, '../../dev/preview/vite.config.mts');

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** The `development` build keeps React's warnings. */
export async function servePreview(
  mode: 'development' | 'production' = 'development',
): Promise<PreviewServer> {
  process.env.NODE_ENV = mode;
  const vite = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fiakr-preview-'));
  const config = {
    configFile: CONFIG_FILE,
    logLevel: 'error',
    mode,
    build: { outDir: outputDirectory, emptyOutDir: true, minify: false },
    preview: { port: 0 },
  } as const;
  await vite.build(config);
  const server = await vite.preview(config);
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
