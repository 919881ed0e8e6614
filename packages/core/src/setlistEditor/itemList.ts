import { useTranslation } from 'react-i18next';
import type { SetlistItem } from '../api';
import { useFeedback } from '../feedback';
import { MAX_ITEM_COUNT, type ItemTemplate, type SetlistEntry } from '../setlist';

/** The editing operations that the setlist and a playlist have in common. */
export interface ItemList {
  entries: SetlistEntry[];
  /** Appends items. Returns false, after telling the user, if they would exceed `MAX_ITEM_COUNT`. */
  addItems: (templates: ItemTemplate[]) => boolean;
  moveItem: (itemId: string, toIndex: number) => void;
  updateItem: (item: SetlistItem) => void;
  removeEntry: (entry: SetlistEntry) => void;
}

interface ItemListFeedback {
  /** Returns false and shows an error if `itemCount` exceeds `MAX_ITEM_COUNT`. */
  checkItemCount: (itemCount: number) => boolean;
  offerUndo: (removedEntry: SetlistEntry, restoreItem: () => void) => void;
}

export function useItemListFeedback(): ItemListFeedback {
  const { t } = useTranslation(['setlist', 'common']);
  const { showToast } = useFeedback();
  return {
    checkItemCount(itemCount) {
      if (itemCount <= MAX_ITEM_COUNT) {
        return true;
      }
      showToast({ message: t('tooManyItems', { maxItemCount: MAX_ITEM_COUNT }), tone: 'error' });
      return false;
    },
    offerUndo({ title }, restoreItem) {
      showToast({
        message: t('removed', { title }),
        action: { label: t('common:undo'), onSelect: restoreItem },
      });
    },
  };
}
