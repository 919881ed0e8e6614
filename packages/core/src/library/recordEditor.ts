import type { ItemKind } from '../setlist';
import { selectLiveEntry } from '../setlistEditor';
import { useAppSelector } from '../store';
import { useDeleteContent } from './useDeleteContent';

/** What the editors of text slides, media slides and timers have in common. */
export interface RecordEditor {
  heading: string;
  isNew: boolean;
  /** Whether the record is on the screens. */
  isLive: boolean;
  isDirty: boolean;
  /** Calls `onSaved` only if the form is valid. */
  saveChanges: (onSaved: () => void) => Promise<void>;
  /** Asks first. Null for a new record and for a volunteer. */
  deleteRecord: ((onDeleted: () => void) => Promise<void>) | null;
}

/** Returns the members of a RecordEditor that depend only on `stored`, which a new record lacks. */
export function useStoredRecord(
  kind: ItemKind,
  stored: { id: string; title: string } | undefined,
): Pick<RecordEditor, 'isNew' | 'isLive' | 'deleteRecord'> {
  const deleteContent = useDeleteContent();
  const isLive = useAppSelector(
    state => stored !== undefined && selectLiveEntry(state)?.item.refId === stored.id,
  );

  async function deleteRecord(onDeleted: () => void): Promise<void> {
    if (stored && (await deleteContent?.(kind, stored.id, stored.title))) {
      onDeleted();
    }
  }

  return {
    isNew: stored === undefined,
    isLive,
    deleteRecord: stored && deleteContent ? deleteRecord : null,
  };
}
