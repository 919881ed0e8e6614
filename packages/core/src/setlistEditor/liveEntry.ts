import { selectLivePosition } from '../live';
import { selectSetlistEntries, type SetlistEntry } from '../setlist';
import type { RootState } from '../store';

export function selectLiveEntry(state: RootState): SetlistEntry | undefined {
  const liveItemId = selectLivePosition(state)?.itemId;
  return selectSetlistEntries(state).find(entry => entry.item.id === liveItemId);
}
