// Encodes and searches one tile: `<kd-tree>;<street indexes>;<house number>;<house number>;...`.

import { fromByteArray, toByteArray } from 'base64-js';
import KDBush from 'kdbush';
import type { GridBox, GridPosition } from './grid';

const FIELD_SEPARATOR = ';';
const TREE_NODE_SIZE = 16;

/** A street index is stored in 16 bits. */
export const MAX_STREET_COUNT = 2 ** 16;

export interface TileEntry extends GridPosition {
  streetIndex: number;
  /** Contains no semicolon. */
  houseNumber: string;
}

function encodeBuffer(buffer: ArrayBufferLike): string {
  return fromByteArray(new Uint8Array(buffer));
}

function decodeBuffer(base64: string): ArrayBufferLike {
  return toByteArray(base64).buffer;
}

export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new Error(`Corrupt street index: no item ${index} in a list of ${items.length}.`);
  }
  return item;
}

/** The tree holds offsets from `origin`. Tree ID i has the i-th street index and house number. */
export function encodeTile(origin: GridPosition, entries: TileEntry[]): string {
  const tree = new KDBush(entries.length, TREE_NODE_SIZE, Uint16Array);
  for (const { x, y } of entries) {
    tree.add(x - origin.x, y - origin.y);
  }
  tree.finish();
  return [
    encodeBuffer(tree.data),
    encodeBuffer(Uint16Array.from(entries, entry => entry.streetIndex).buffer),
    ...entries.map(entry => entry.houseNumber),
  ].join(FIELD_SEPARATOR);
}

/** Returns the entries that lie inside the box. */
export function searchTile(tile: string, origin: GridPosition, { min, max }: GridBox): TileEntry[] {
  const fields = tile.split(FIELD_SEPARATOR);
  const tree = KDBush.from(decodeBuffer(getItem(fields, 0)));
  const streetIndexes = new Uint16Array(decodeBuffer(getItem(fields, 1)));
  const houseNumbers = fields.slice(2);

  return tree
    .range(min.x - origin.x, min.y - origin.y, max.x - origin.x, max.y - origin.y)
    .map(id => {
      // `coords` is in the order of `ids`, which is also how geokdbush reads a tree.
      const treeIndex = tree.ids.indexOf(id);
      return {
        x: origin.x + getItem(tree.coords, 2 * treeIndex),
        y: origin.y + getItem(tree.coords, 2 * treeIndex + 1),
        streetIndex: getItem(streetIndexes, id),
        houseNumber: getItem(houseNumbers, id),
      };
    });
}
