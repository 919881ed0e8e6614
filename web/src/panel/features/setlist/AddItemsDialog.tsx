import { useItemPicker } from '@versicle/core/library';
import type { ItemList } from '@versicle/core/setlistEditor';
import clsx from 'clsx';
import { Image, Music, Plus, Timer, Type } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getEditorPath } from '../../paths';
import {
  Button,
  Dialog,
  EmptyState,
  IconTile,
  RowList,
  SearchField,
  SegmentedControl,
  Stack,
} from '../../ui';
import { SongRow, type RowProps } from '../library/SongRow';
import styles from './AddItemsDialog.module.css';
import { EntryRow } from './EntryRow';

const emptyStateIcons = { song: Music, text: Type, media: Image, timer: Timer };

export function AddItemsDialog({
  list,
  onClose,
}: {
  list: ItemList;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['setlist', 'library']);
  const navigate = useNavigate();
  const picker = useItemPicker();
  const { kind, query, selection, songSearch } = picker;

  function addSelection(): void {
    if (list.addItems(selection)) {
      onClose();
    }
  }

  function getSelectionProps(refId: string): RowProps {
    const selectionNumber = picker.getSelectionNumber(refId);
    const isSelected = selectionNumber > 0;
    return {
      role: 'checkbox',
      'aria-checked': isSelected,
      highlight: isSelected ? 'selected' : undefined,
      accessory: (
        <span className={clsx(styles.badge, isSelected && styles.selected)}>
          {isSelected && selectionNumber}
        </span>
      ),
      onClick: () => picker.toggleSelection(refId),
    };
  }

  const emptyState = (
    <EmptyState
      illustration={<IconTile icon={emptyStateIcons[kind]} />}
      title={t(`pickerEmpty.${kind}`)}
    >
      <Button icon={Plus} onClick={() => navigate(getEditorPath(kind))}>
        {t(`create.${kind}`)}
      </Button>
    </EmptyState>
  );

  return (
    <Dialog title={t('addFromLibrary')} description={t('pickerHint')} isWide onClose={onClose}>
      <SearchField
        label={t('library:search')}
        placeholder={t(kind === 'song' ? 'library:searchSongs' : 'library:searchNames')}
        value={query}
        onChange={event => picker.setQuery(event.target.value)}
      />
      <SegmentedControl
        label={t('library:title')}
        options={picker.kindOptions}
        value={kind}
        onChange={picker.setKind}
      />
      <Stack key={kind} className={styles.results}>
        {kind === 'song' ? (
          <RowList
            rows={songSearch.matches}
            query={query}
            isPartial={songSearch.isPartial}
            emptyState={emptyState}
            getKey={match => match.song.id}
            renderRow={match => <SongRow match={match} {...getSelectionProps(match.song.id)} />}
          />
        ) : (
          <RowList
            rows={picker.entries}
            query={query}
            emptyState={emptyState}
            getKey={entry => entry.item.refId}
            renderRow={entry => <EntryRow entry={entry} {...getSelectionProps(entry.item.refId)} />}
          />
        )}
      </Stack>
      <Button
        variant="primary"
        size="large"
        disabled={selection.length === 0}
        onClick={addSelection}
      >
        {t('addSelected', { count: selection.length })}
      </Button>
    </Dialog>
  );
}
