// Finds each municipality's register through the ČÚZK ATOM feed and downloads it.

import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { Municipality } from './config';
import type { RegisterSource } from './readRegisters';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

export interface DownloadOptions {
  feedUrl: string;
  municipalities: Municipality[];
  /** Limit for one request, body included. */
  timeoutMs?: number;
  reportProgress: (message: string) => void;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  isArray: tagName => tagName === 'entry' || tagName === 'link',
});

// RFC 4287: a link without `rel` is an alternate link.
const linkSchema = z.object({ href: z.string(), rel: z.string().default('alternate') });
const entrySchema = z.object({
  title: z.object({ '#text': z.string().default('') }).optional(),
  link: z.array(linkSchema).default([]),
});
const feedSchema = z.object({ feed: z.object({ entry: z.array(entrySchema).default([]) }) });

type FeedEntry = z.infer<typeof entrySchema>;

async function fetchBytes(url: string, timeoutMs: number): Promise<Buffer> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`HTTP ${response.status} ${response.statusText}`);
    }
    return Buffer.from(await response.arrayBuffer());
  } catch (cause) {
    throw new Error(`Cannot download ${url}`, { cause });
  }
}

async function fetchFeedEntries(url: string, timeoutMs: number): Promise<FeedEntry[]> {
  const xml = (await fetchBytes(url, timeoutMs)).toString('utf8');
  try {
    return feedSchema.parse(xmlParser.parse(xml)).feed.entry;
  } catch {
    throw new Error(`${url} is not an ATOM feed. It starts ${JSON.stringify(xml.slice(0, 60))}`);
  }
}

function findMunicipalityFeedUrl(
  entries: FeedEntry[],
  { code, name }: Municipality,
  feedUrl: string,
): string {
  const link = entries
    .find(entry => entry.title?.['#text'].includes(`[${code}]`))
    ?.link.find(({ rel }) => rel === 'alternate');
  if (link === undefined) {
    throw new Error(`${feedUrl} links no feed for ${name} [${code}]`);
  }
  return new URL(link.href, feedUrl).href;
}

/** File names start with their date, so the last in sort order is the newest. */
function findArchiveUrl(entries: FeedEntry[], feedUrl: string): string {
  const archiveUrl = entries
    .flatMap(entry => entry.link.map(({ href }) => new URL(href, feedUrl).href))
    .filter(url => /\.zip$/i.test(url))
    .sort()
    .at(-1);
  if (archiveUrl === undefined) {
    throw new Error(`${feedUrl} links no ZIP archive`);
  }
  return archiveUrl;
}

export async function downloadRegisterSources({
  feedUrl,
  municipalities,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
  reportProgress,
}: DownloadOptions): Promise<RegisterSource[]> {
  if (municipalities.length === 0) {
    throw new Error('MUNICIPALITIES in scripts/street-index/config.ts is empty');
  }
  reportProgress(`Downloading the list of municipalities from ${feedUrl}`);
  const entries = await fetchFeedEntries(feedUrl, timeoutMs);

  const sources: RegisterSource[] = [];
  for (const municipality of municipalities) {
    reportProgress(
      `Downloading ${municipality.name} (${sources.length + 1}/${municipalities.length})`,
    );
    const municipalityFeedUrl = findMunicipalityFeedUrl(entries, municipality, feedUrl);
    const archiveEntries = await fetchFeedEntries(municipalityFeedUrl, timeoutMs);
    const archiveUrl = findArchiveUrl(archiveEntries, municipalityFeedUrl);
    const bytes = await fetchBytes(archiveUrl, timeoutMs);
    sources.push({ name: archiveUrl, bytes, modifiedAt: new Date() });
  }
  return sources;
}
