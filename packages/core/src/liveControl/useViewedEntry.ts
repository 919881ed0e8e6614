import { useCallback } from 'react';
import { selectLivePosition } from '../live';
import { selectSetlistEntries, type SetlistEntry } from '../setlist';
import { useAppDispatch, useAppSelector } from '../store';
import { itemOpened, selectOpenedItemId } from './openedItemSlice';

export interface ViewedEntry {
  entries: SetlistEntry[];
  /** The opened entry, else the live one, else the first. Undefined for an empty setlist. */
  viewedEntry: SetlistEntry | undefined;
  liveEntry: SetlistEntry | undefined;
  canReturnToLive: boolean;
  /** Shows the item's cards to the operator. It does not change the displays. */
  openItem: (itemId: string) => void;
  returnToLive: () => void;
}

/** Decides whose cards the grid shows. A move within the live item does not re-render the caller. */
export function useViewedEntry(): ViewedEntry {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectSetlistEntries);
  const openedItemId = useAppSelector(selectOpenedItemId);
  const liveItemId = useAppSelector(state => selectLivePosition(state)?.itemId);

  const liveEntry = entries.find(entry => entry.item.id === liveItemId);
  const openedEntry = entries.find(entry => entry.item.id === openedItemId);
  const viewedEntry = openedEntry ?? liveEntry ?? entries[0];

  const openItem = useCallback(
    (itemId: string) => {
      dispatch(itemOpened(itemId === liveItemId ? null : itemId));
    },
    [dispatch, liveItemId],
  );

  return {
    entries,
    viewedEntry,
    liveEntry,
    canReturnToLive: liveEntry !== undefined && viewedEntry !== liveEntry,
    openItem,
    returnToLive: () => dispatch(itemOpened(null)),
  };
}
