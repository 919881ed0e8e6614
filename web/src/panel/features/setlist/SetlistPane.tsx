import { useSetlistActions } from '@versicle/core/playlists';
import { useSetlist } from '@versicle/core/setlistEditor';
import type { NamePrompt } from '@versicle/core/songEditor';
import { Plus } from 'lucide-react';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, NameDialog, OverflowMenu, Row, Stack, Text } from '../../ui';
import { AddItemsDialog } from './AddItemsDialog';
import { LoadPlaylistDialog } from './LoadPlaylistDialog';
import styles from './SetlistPane.module.css';
import { SongFinder } from './SongFinder';
import { SortableItemList } from './SortableItemList';

interface SetlistPaneProps {
  viewedItemId: string | null | undefined;
  onOpenItem: (itemId: string) => void;
  searchInputRef: RefObject<HTMLInputElement | null>;
}

/** The left pane of the Live page: song search and the setlist. */
export function SetlistPane({ searchInputRef, ...listProps }: SetlistPaneProps): ReactElement {
  const { t } = useTranslation(['setlist', 'playlists']);
  const setlist = useSetlist();
  const [openDialog, setOpenDialog] = useState<'addItems' | 'loadPlaylist' | null>(null);
  const [namePrompt, setNamePrompt] = useState<NamePrompt | null>(null);
  const loadAction = {
    id: 'load',
    label: t('playlists:load'),
    onSelect: () => setOpenDialog('loadPlaylist'),
  };
  const actions = [loadAction, ...useSetlistActions(setNamePrompt)];
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Stack as="section" aria-label={t('title')} className={styles.pane}>
      <SongFinder inputRef={searchInputRef}>
        <Row justify="space-between" className={styles.header}>
          <Text as="h2" variant="overline">
            {t('title')}
          </Text>
          <OverflowMenu label={t('options')} actions={actions} />
        </Row>
        <SortableItemList list={setlist} {...listProps} />
        <Button variant="text" icon={Plus} onClick={() => setOpenDialog('addItems')}>
          {t('addItem')}
        </Button>
      </SongFinder>
      {openDialog === 'addItems' && <AddItemsDialog list={setlist} onClose={closeDialog} />}
      {openDialog === 'loadPlaylist' && <LoadPlaylistDialog onClose={closeDialog} />}
      {namePrompt && <NameDialog prompt={namePrompt} onClose={() => setNamePrompt(null)} />}
    </Stack>
  );
}
