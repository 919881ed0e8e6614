import type { SetlistItem } from '../api';

/** The gap between positions, which lets a move or an insertion write only the affected items. */
const POSITION_STEP = 1024;

/** Orders items as the server does: by position, then by id. */
export function sortItems(items: readonly SetlistItem[]): SetlistItem[] {
  return [...items].sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

/** Gives `items` evenly spaced positions in their array order. */
export function renumberItems(items: readonly SetlistItem[]): SetlistItem[] {
  return items.map((item, index) => ({ ...item, position: (index + 1) * POSITION_STEP }));
}

/**
 * Returns the items to write so that `newItems` start at `index` of the sorted `items`. Existing
 * items are included only if the gap at `index` is too small.
 */
export function planInsertion(
  items: readonly SetlistItem[],
  index: number,
  newItems: readonly SetlistItem[],
): SetlistItem[] {
  const lowerBound = items[index - 1]?.position ?? 0;
  const upperBound = items[index]?.position ?? Infinity;
  const step = Math.min(
    Math.floor((upperBound - lowerBound) / (newItems.length + 1)),
    POSITION_STEP,
  );
  if (step < 1) {
    return renumberItems([...items.slice(0, index), ...newItems, ...items.slice(index)]);
  }
  return newItems.map((item, offset) => ({ ...item, position: lowerBound + (offset + 1) * step }));
}

/** Returns the items to write so that the item with `itemId` is at `toIndex` of the sorted `items`. */
export function planMove(
  items: readonly SetlistItem[],
  itemId: string,
  toIndex: number,
): SetlistItem[] {
  const item = items.find(candidate => candidate.id === itemId);
  if (!item || !items[toIndex] || items[toIndex] === item) {
    return [];
  }
  return planInsertion(
    items.filter(other => other !== item),
    toIndex,
    [item],
  );
}
