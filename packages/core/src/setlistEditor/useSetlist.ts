import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { deleteRecord, saveRecord } from '../records';
import {
  selectSetlistEntries,
  type ItemKind,
  type ItemTemplate,
  type SetlistEntry,
} from '../setlist';
import { useAppDispatch, useAppSelector, useAppStore } from '../store';
import { useItemListFeedback, type ItemList } from './itemList';
import { selectLiveEntry } from './liveEntry';
import { insertSetlistItems, moveSetlistItem } from './setlistThunks';

export interface Setlist extends ItemList {
  /** Replaces every item after a confirmation, and reports whether it did. */
  replaceItems: (templates: ItemTemplate[]) => Promise<boolean>;
}

/** Edits the current room's setlist. */
export function useSetlist(): Setlist {
  const { t } = useTranslation(['setlist', 'library', 'common']);
  const { confirm } = useFeedback();
  const { checkItemCount, offerUndo } = useItemListFeedback();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectSetlistEntries);
  const liveEntry = useAppSelector(selectLiveEntry);

  function deleteItem({ item }: SetlistEntry): void {
    dispatch(deleteRecord('setlistItems', item.id, { confirmedLiveItemId: liveEntry?.item.id }));
  }

  async function removeEntry(entry: SetlistEntry): Promise<void> {
    if (entry.item.id === liveEntry?.item.id) {
      const isConfirmed = await confirm({
        title: t('removeLiveTitle', { title: entry.title }),
        message: t('library:deleteIsLive'),
        confirmLabel: t('common:remove'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
    }
    deleteItem(entry);
    offerUndo(entry, () => dispatch(insertSetlistItems([entry.item], entries.indexOf(entry))));
  }

  function confirmReplacement(isClearing: boolean): Promise<boolean> {
    const warning = liveEntry ? t('liveItemWarning', { title: liveEntry.title }) : '';
    return confirm({
      title: t(isClearing ? 'clearTitle' : 'replaceTitle'),
      message: `${warning} ${t('clearMessage', { count: entries.length })}`.trim(),
      confirmLabel: t(isClearing ? 'clear' : 'replace'),
      isDestructive: true,
    });
  }

  return {
    entries,
    removeEntry,
    moveItem: (itemId, toIndex) => dispatch(moveSetlistItem(itemId, toIndex)),
    updateItem: item => dispatch(saveRecord('setlistItems', item)),
    addItems(templates) {
      if (!checkItemCount(entries.length + templates.length)) {
        return false;
      }
      dispatch(insertSetlistItems(templates));
      return true;
    },
    async replaceItems(templates) {
      if (entries.length > 0 && !(await confirmReplacement(templates.length === 0))) {
        return false;
      }
      entries.forEach(deleteItem);
      dispatch(insertSetlistItems(templates));
      return true;
    },
  };
}

/** Returns a function that appends one library record to the setlist and tells the user. */
export function useAddToSetlist(): (kind: ItemKind, refId: string) => void {
  const { t } = useTranslation('setlist');
  const { showToast } = useFeedback();
  const { addItems } = useSetlist();
  const store = useAppStore();
  return (kind, refId) => {
    if (!addItems([{ kind, refId }])) {
      return;
    }
    showToast({
      message: t('added', { title: selectSetlistEntries(store.getState()).at(-1)?.title }),
    });
  };
}
