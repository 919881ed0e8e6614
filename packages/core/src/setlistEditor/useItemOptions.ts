import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../feedback';
import type { SetlistEntry } from '../setlist';
import { findArrangement } from '../slides';
import type { ItemList } from './itemList';
import { formatKey } from '../songs';

export interface ItemOptions {
  /** Empty unless the entry is a song with several arrangements. */
  arrangementOptions: MenuAction[];
  /** Names the key that applies without a `keyOverride`. */
  defaultKeyLabel: string;
  /** An empty `key` removes the override. */
  setKeyOverride: (key: string) => void;
  /** A loop needs auto-advance, so it is offered only for items that can advance by themselves. */
  canLoop: boolean;
  setLoop: (loop: boolean) => void;
  moveUp: MenuAction;
  moveDown: MenuAction;
}

export function useItemOptions(list: ItemList, entry: SetlistEntry): ItemOptions {
  const { t } = useTranslation(['setlist', 'songEditor']);
  const { item, song } = entry;
  const index = list.entries.indexOf(entry);
  const arrangements = song && song.arrangements.length > 1 ? song.arrangements : [];
  const selectedArrangement = findArrangement({ arrangements }, item.arrangementId);
  return {
    arrangementOptions: arrangements.map(arrangement => ({
      id: arrangement.id,
      label: arrangement.name,
      isSelected: arrangement === selectedArrangement,
      onSelect: () => list.updateItem({ ...item, arrangementId: arrangement.id }),
    })),
    defaultKeyLabel: song?.key ? t('songKey', { key: formatKey(song.key) }) : t('songEditor:noKey'),
    setKeyOverride: key => list.updateItem({ ...item, keyOverride: key || null }),
    canLoop:
      item.loop ||
      ['text', 'media'].includes(item.kind) ||
      entry.slides.some(slide => slide.autoAdvanceSec),
    setLoop: loop => list.updateItem({ ...item, loop }),
    moveUp: {
      id: 'moveUp',
      label: t('songEditor:moveUp'),
      isDisabled: index === 0,
      onSelect: () => list.moveItem(item.id, index - 1),
    },
    moveDown: {
      id: 'moveDown',
      label: t('songEditor:moveDown'),
      isDisabled: index === list.entries.length - 1,
      onSelect: () => list.moveItem(item.id, index + 1),
    },
  };
}
