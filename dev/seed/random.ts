import { createHash } from 'node:crypto';

import { getItem } from './arrays';

export interface Random {
  /** An integer from `minimum` to `maximum`, both inclusive. */
  pickInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A deterministic generator: equal values of `seed` give equal sequences. */
export function createRandom(seed: string): Random {
  let callCount = 0;

  function pickInteger(minimum: number, maximum: number): number {
    callCount += 1;
    const hash = createHash('sha256').update(`${seed}:${callCount}`).digest();
    return minimum + (hash.readUInt32BE() % (maximum - minimum + 1));
  }

  return { pickInteger, pickItem: (items) => getItem(items, pickInteger(0, items.length - 1)) };
}
