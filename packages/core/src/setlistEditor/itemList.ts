import { useTranslation } from 'react-i18next';
import type { SetlistItem } from '../api';
import { useFeedback } from '../feedback';
import { maxItemCount, type ItemTemplate, type SetlistEntry } from '../setlist';

/** The editing operations that the setlist and a playlist have in common. */
export interface ItemList {
  entries: SetlistEntry[];
  /** Appends items. Returns false, after telling the user, if they would exceed `maxItemCount`. */
  addItems: (templates: ItemTemplate[]) => boolean;
  moveItem: (itemId: string, toIndex: number) => void;
  updateItem: (item: SetlistItem) => void;
  removeEntry: (entry: SetlistEntry) => void;
}

interface ItemListFeedback {
  /** Returns false and shows an error if `itemCount` exceeds `maxItemCount`. */
  checkItemCount: (itemCount: number) => boolean;
  offerUndo: (removedEntry: SetlistEntry, restoreItem: () => void) => void;
}

export function useItemListFeedback(): ItemListFeedback {
  const { t } = useTranslation(['setlist', 'common']);
  const { showToast } = useFeedback();
  return {
    checkItemCount(itemCount) {
      if (itemCount <= maxItemCount) return true;
      showToast({ message: t('tooManyItems', { maxItemCount }), tone: 'error' });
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
