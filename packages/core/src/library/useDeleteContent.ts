import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { collectionsByItemKind, deleteRecord, recordSelectors } from '../records';
import { selectIsVolunteer } from '../session';
import type { ItemKind } from '../setlist';
import { selectLiveEntry } from '../setlistEditor';
import { useAppSelector, useAppStore, type RootState } from '../store';

const MAX_LISTED_NAME_COUNT = 6;

/** Deletes a library record after a confirmation, and reports whether it did. */
export type DeleteContent = (kind: ItemKind, id: string, title: string) => Promise<boolean>;

type Translate = TFunction<['library', 'common']>;

function listNames(records: { name: string }[], t: Translate): { count: number; names: string } {
  const names = records
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(record => record.name)
    .join(', ');
  const remainingCount = records.length - MAX_LISTED_NAME_COUNT;
  return {
    count: records.length,
    names: remainingCount > 0 ? t('namesAndMore', { names, remainingCount }) : names,
  };
}

function describeReferences(state: RootState, refId: string, t: Translate): string[] {
  const items = recordSelectors.setlistItems.selectAll(state).filter(item => item.refId === refId);
  const rooms = recordSelectors.rooms
    .selectAll(state)
    .filter(room => items.some(item => item.roomId === room.id));
  const playlists = recordSelectors.playlists
    .selectAll(state)
    .filter(playlist => playlist.items.some(item => item.refId === refId));
  const sentences: string[] = [];
  if (rooms.length > 0) {
    sentences.push(t('deleteFromSetlists', listNames(rooms, t)));
  }
  if (playlists.length > 0) {
    sentences.push(t('deleteFromPlaylists', listNames(playlists, t)));
  }
  return sentences;
}

/** Returns null for a volunteer, whom the server does not let delete from the library. */
export function useDeleteContent(): DeleteContent | null {
  const { t } = useTranslation(['library', 'common']);
  const { confirm } = useFeedback();
  const store = useAppStore();
  const isVolunteer = useAppSelector(selectIsVolunteer);
  if (isVolunteer) {
    return null;
  }

  return async (kind, id, title) => {
    const state = store.getState();
    const liveItem = selectLiveEntry(state)?.item;
    const confirmedLiveItemId = liveItem?.refId === id ? liveItem.id : undefined;
    const sentences = [...describeReferences(state, id, t), t('deleteIsPermanent')];
    if (confirmedLiveItemId) {
      sentences.unshift(t('deleteIsLive'));
    }
    const isConfirmed = await confirm({
      title: t('deleteTitle', { title }),
      message: sentences.join(' '),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      store.dispatch(deleteRecord(collectionsByItemKind[kind], id, { confirmedLiveItemId }));
    }
    return isConfirmed;
  };
}
