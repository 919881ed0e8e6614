import { useViewedEntry, useWakeLock } from '@versicle/core/liveControl';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTitle } from '../../ui';
import { SetlistPane } from '../setlist/SetlistPane';
import { EmptySetlist } from './EmptySetlist';
import { EntryHeader } from './EntryHeader';
import styles from './LivePage.module.css';
import { OutputsPane } from './OutputsPane';
import { ShortcutsDialog } from './ShortcutsDialog';
import { SlideGrid } from './SlideGrid';
import { Transport } from './Transport';
import { useLiveKeys } from './useLiveKeys';

export function LivePage(): ReactElement {
  const { t } = useTranslation('panel');
  const { viewedEntry, canReturnToLive, openItem, returnToLive } = useViewedEntry();
  const searchInputRef = useRef<HTMLInputElement>(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  useWakeLock();
  useLiveKeys({
    viewedEntry,
    onSearch: () => searchInputRef.current?.focus(),
    onHelp: () => setIsHelpOpen(true),
  });

  return (
    <div className={styles.page}>
      <DocumentTitle title={t('sections.live')} />
      <div className={styles.setlist}>
        <SetlistPane
          viewedItemId={viewedEntry?.item.id}
          searchInputRef={searchInputRef}
          onOpenItem={openItem}
        />
      </div>
      <div className={styles.slides}>
        {viewedEntry ? (
          <>
            <EntryHeader
              entry={viewedEntry}
              onReturnToLive={canReturnToLive ? returnToLive : undefined}
            />
            <SlideGrid key={viewedEntry.item.id} entry={viewedEntry} />
          </>
        ) : (
          <EmptySetlist />
        )}
      </div>
      <div className={styles.outputs}>
        <OutputsPane />
      </div>
      <div className={styles.transport}>
        <Transport onOpenHelp={() => setIsHelpOpen(true)} />
      </div>
      {isHelpOpen && <ShortcutsDialog onClose={() => setIsHelpOpen(false)} />}
    </div>
  );
}
