import { useSyncSummary, useUnsentChanges, type FailedRow } from '@versicle/core/sync';
import { Clock, CloudCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paths } from '../../paths';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  Notice,
  Page,
  Row,
  Stack,
  Text,
  TextArea,
} from '../../ui';

function FailedChangeCard({ row }: { row: FailedRow }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between">
        <div>
          <Text variant="strong">{row.title}</Text>
          <Text variant="caption">{row.subtitle}</Text>
        </div>
        <Row>
          <Button onClick={row.retry}>{t('retry')}</Button>
          <Button variant="danger" onClick={row.discard}>
            {t('discard')}
          </Button>
        </Row>
      </Row>
      <Text tone="error">{row.errorMessage}</Text>
      {row.content && (
        <TextArea label={row.title} isLabelHidden readOnly rows={6} value={row.content} />
      )}
    </Card>
  );
}

export function UnsentChangesPage(): ReactElement {
  const { t } = useTranslation('sync');
  const { status, text } = useSyncSummary();
  const { pendingRows, overflowText, failedRows, isSending, sendNow } = useUnsentChanges();
  return (
    <Page
      title={t('title')}
      subtitle={status !== 'synced' && text}
      parentPath={paths.settings}
      actions={
        pendingRows.length > 0 && (
          <Button variant="primary" isLoading={isSending} onClick={sendNow}>
            {t('sendNow')}
          </Button>
        )
      }
    >
      {status === 'synced' && (
        <EmptyState
          illustration={<IconTile icon={CloudCheck} />}
          title={t('allSent')}
          message={t('allSentMessage')}
        />
      )}
      {failedRows.length > 0 && (
        <Stack as="section" gap="sm">
          <Text as="h2" variant="overline">
            {t('failedHeading')}
          </Text>
          {failedRows.map(row => (
            <FailedChangeCard key={row.id} row={row} />
          ))}
        </Stack>
      )}
      {pendingRows.length > 0 && (
        <Stack as="section" gap="sm">
          <Text as="h2" variant="overline">
            {t('pendingHeading')}
          </Text>
          <Notice>{t('pendingNotice')}</Notice>
          {pendingRows.map(({ id, title, subtitle }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={Clock} />}
            />
          ))}
          {overflowText && <Text variant="caption">{overflowText}</Text>}
        </Stack>
      )}
    </Page>
  );
}
