import { range } from 'es-toolkit/math';

/** Like `Array.prototype.at`, but throws when `index` is out of range. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

/** Selects `count` evenly spaced items, including the first and the last. */
export function selectEvenly<Item>(items: readonly Item[], count: number): Item[] {
  if (count > items.length) throw new RangeError(`count ${count} exceeds length ${items.length}`);
  const step = (items.length - 1) / Math.max(count - 1, 1);
  return range(count).map((index) => getItem(items, Math.round(index * step)));
}
