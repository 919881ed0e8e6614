import type { SetlistItem } from '../api';
import { saveRecords } from '../records';
import { selectCurrentRoom } from '../session';
import {
  createItem,
  planInsertion,
  planMove,
  selectSetlistItems,
  type ItemTemplate,
} from '../setlist';
import type { AppThunk } from '../store';

/** Inserts new items at `index` of the current room's setlist, or at its end, and returns them. */
export function insertSetlistItems(
  templates: ItemTemplate[],
  index = Infinity,
): AppThunk<SetlistItem[]> {
  return (dispatch, getState) => {
    const room = selectCurrentRoom(getState());
    if (!room) {
      return [];
    }
    const items = selectSetlistItems(getState());
    const newItems = templates.map(template => createItem(template, room.id));
    dispatch(
      saveRecords('setlistItems', planInsertion(items, Math.min(index, items.length), newItems)),
    );
    return newItems;
  };
}

export function moveSetlistItem(itemId: string, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      saveRecords('setlistItems', planMove(selectSetlistItems(getState()), itemId, toIndex)),
    );
  };
}
