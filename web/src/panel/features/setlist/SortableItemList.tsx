import { formatKey } from '@versicle/core/songs';
import type { SetlistEntry } from '@versicle/core/setlist';
import type { ItemList } from '@versicle/core/setlistEditor';
import { Ellipsis } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyBadge, SortableItem, SortableList, Stack } from '../../ui';
import { EntryRow } from './EntryRow';
import { ItemOptionsDialog } from './ItemOptionsDialog';
import styles from './SortableItemList.module.css';

interface SortableItemListProps {
  list: ItemList;
  viewedItemId?: string | null;
  /** Handles a click on a row, which otherwise opens the item's options. */
  onOpenItem?: (itemId: string) => void;
}

/** The rows of a setlist or playlist. */
export function SortableItemList({
  list,
  viewedItemId,
  onOpenItem,
}: SortableItemListProps): ReactElement {
  const [optionsItemId, setOptionsItemId] = useState<string | null>(null);
  const optionsEntry = list.entries.find(entry => entry.item.id === optionsItemId);

  function renderRow(entry: SetlistEntry, dragHandle: ReactElement): ReactElement {
    const isViewed = entry.item.id === viewedItemId;
    return (
      <EntryRow
        entry={entry}
        aria-current={isViewed || undefined}
        highlight={isViewed ? 'selected' : undefined}
        onClick={() => (onOpenItem ?? setOptionsItemId)(entry.item.id)}
        trailing={
          <>
            <OptionsButton entry={entry} onClick={() => setOptionsItemId(entry.item.id)} />
            {dragHandle}
          </>
        }
      />
    );
  }

  return (
    <SortableList
      ids={list.entries.map(entry => entry.item.id)}
      onMove={({ id, toIndex }) => list.moveItem(id, toIndex)}
    >
      <Stack as="ul" gap="sm">
        {list.entries.map(entry => (
          <SortableItem
            key={entry.item.id}
            id={entry.item.id}
            title={entry.title}
            renderContent={dragHandle => renderRow(entry, dragHandle)}
          />
        ))}
      </Stack>
      {optionsEntry && (
        <ItemOptionsDialog
          list={list}
          entry={optionsEntry}
          onClose={() => setOptionsItemId(null)}
        />
      )}
    </SortableList>
  );
}

/** Shows a song's key, and an ellipsis in its place while the pointer is over the row. */
function OptionsButton({
  entry,
  onClick,
}: {
  entry: SetlistEntry;
  onClick: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('optionsFor', { name: entry.title });
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={styles.options}
      onClick={onClick}
    >
      {entry.key && (
        <span className={styles.key}>
          <KeyBadge>{formatKey(entry.key)}</KeyBadge>
        </span>
      )}
      <Ellipsis size={20} />
    </button>
  );
}
