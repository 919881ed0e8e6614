import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { SetlistItem } from '../api';
import { moveElement } from '../songs';
import { buildSetlistItem } from '../testing/recordBuilders';
import { planInsertion, planMove, sortItems } from './positions';

const buildItems = (positions: number[]) =>
  sortItems(
    positions.map((position, index) =>
      buildSetlistItem({ id: `item-${index}`, refId: 'song', position }),
    ),
  );
const getIds = (items: SetlistItem[]) => items.map(item => item.id);

function applyWrites(items: SetlistItem[], writes: SetlistItem[]) {
  return sortItems([...new Map([...items, ...writes].map(item => [item.id, item])).values()]);
}

// Small positions produce the duplicates and exhausted gaps that concurrent devices leave.
const itemsArbitrary = fc.array(fc.nat(12), { minLength: 1 }).map(buildItems);

describe('setlist positions', () => {
  test('writes only the moved item when the gap is large enough', () => {
    expect(planMove(buildItems([1024, 2048, 3072]), 'item-2', 1)).toMatchObject([
      { id: 'item-2', position: 1536 },
    ]);
  });

  test('writes nothing for a move past the end', () => {
    expect(planMove(buildItems([1024, 2048]), 'item-1', 2)).toEqual([]);
  });

  test('gives the requested order after any move', () => {
    fc.assert(
      fc.property(itemsArbitrary, fc.nat(), fc.nat(), (items, from, to) => {
        const [fromIndex, toIndex] = [from % items.length, to % items.length];
        const writes = planMove(items, items[fromIndex]!.id, toIndex);
        expect(getIds(applyWrites(items, writes))).toEqual(
          moveElement(getIds(items), fromIndex, toIndex),
        );
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('gives the requested order after any insertion', () => {
    const newItems = ['new-1', 'new-0'].map(id => buildSetlistItem({ id, refId: 'song' }));
    fc.assert(
      fc.property(itemsArbitrary, fc.nat(), (items, offset) => {
        const index = offset % (items.length + 1);
        const expected = [...items.slice(0, index), ...newItems, ...items.slice(index)];
        expect(getIds(applyWrites(items, planInsertion(items, index, newItems)))).toEqual(
          getIds(expected),
        );
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});
