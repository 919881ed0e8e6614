import { useEntryDetails } from '@versicle/core/liveControl';
import type { SetlistEntry } from '@versicle/core/setlist';
import { Pencil, Radio } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getEditorPath } from '../../paths';
import { Button, Text } from '../../ui';
import { ArrangementMenu } from '../setlist/ArrangementMenu';
import styles from './EntryHeader.module.css';

interface EntryHeaderProps {
  entry: SetlistEntry;
  /** Set while another item is live. */
  onReturnToLive?: () => void;
}

export function EntryHeader({ entry, onReturnToLive }: EntryHeaderProps): ReactElement {
  const { t } = useTranslation(['common', 'live']);
  const navigate = useNavigate();
  const details = useEntryDetails(entry);
  return (
    <div className={styles.header}>
      <div className={styles.titles}>
        <Text as="h1" variant="title" isSingleLine>
          {entry.title}
        </Text>
        <Text variant="caption" isSingleLine>
          {details}
        </Text>
      </div>
      <ArrangementMenu entry={entry} />
      <Button
        icon={Pencil}
        onClick={() => navigate(getEditorPath(entry.item.kind, entry.item.refId))}
      >
        {t('edit')}
      </Button>
      {onReturnToLive && (
        <Button
          variant="primary"
          icon={Radio}
          className={styles.returnToLive}
          onClick={onReturnToLive}
        >
          {t('live:returnToLive')}
        </Button>
      )}
    </div>
  );
}
