import { useDiscardEntries, useImportReview } from '@versicle/core/songImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Button, Notice, Row, Text, VirtualRows } from '../../ui';
import { SongEntryRow } from './SongEntryRow';

export function BatchReview({ onPreview }: { onPreview: (entryId: string) => void }): ReactElement {
  const { t } = useTranslation('import');
  const navigate = useNavigate();
  const review = useImportReview(() => void navigate(paths.library));
  const discardEntries = useDiscardEntries();
  return (
    <>
      <Row justify="space-between">
        <div role="status">
          <Text as="h2" variant="heading">
            {review.title}
          </Text>
          <Text variant="caption">{review.summary}</Text>
        </div>
        <Row>
          <Button variant="text" onClick={discardEntries}>
            {t('startAgain')}
          </Button>
          {review.hasSongs && (
            <>
              <Button onClick={review.toggleAllEntries}>{review.toggleAllLabel}</Button>
              <Button variant="primary" disabled={!review.canSave} onClick={review.saveSelection}>
                {review.saveLabel}
              </Button>
            </>
          )}
        </Row>
      </Row>
      <VirtualRows
        rows={review.entries}
        getKey={entry => entry.id}
        renderRow={entry =>
          entry.kind === 'song' ? (
            <SongEntryRow entry={entry} onToggle={review.toggleEntry} onPreview={onPreview} />
          ) : (
            <Notice tone="error">
              <Text variant="strong">{entry.fileName}</Text>
              {review.describeFailure(entry)}
            </Notice>
          )
        }
      />
    </>
  );
}
