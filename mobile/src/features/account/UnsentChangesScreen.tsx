import { useNavigation } from '@react-navigation/native';
import { useSyncSummary, useUnsentChanges, type FailedRow } from '@versicle/core/sync';
import { colors, radii, spacing } from '@versicle/core/theme';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  commonStyles,
  EmptyState,
  Header,
  IconTile,
  ListRow,
  Notice,
  Screen,
  SectionLabel,
  Text,
} from '../../ui';
import { Footnote } from './Footnote';

function FailedChangeCard({ row }: { row: FailedRow }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <Text variant="label">{row.title}</Text>
        <Text variant="caption" color="textMuted">
          {row.subtitle}
        </Text>
      </View>
      <Text variant="caption" color="error">
        {row.errorMessage}
      </Text>
      <View style={commonStyles.wrap}>
        <Button label={t('retry')} variant="secondary" size="small" onPress={row.retry} />
        <Button label={t('discard')} variant="destructive" size="small" onPress={row.discard} />
      </View>
      {row.content ? (
        <View style={styles.content}>
          <Text variant="caption" color="textSecondary" selectable>
            {row.content}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

export function UnsentChangesScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const { pendingRows, overflowText, failedRows, isSending, sendNow } = useUnsentChanges();
  return (
    <Screen
      header={
        <Header
          title={t('title')}
          subtitle={summary.status === 'synced' ? undefined : summary.text}
          onBack={navigation.goBack}
        />
      }
      footer={
        pendingRows.length > 0 && (
          <Button label={t('sendNow')} isLoading={isSending} onPress={sendNow} />
        )
      }
    >
      {summary.status === 'synced' && (
        <EmptyState icon={CloudCheck} title={t('allSent')} message={t('allSentMessage')} />
      )}
      {failedRows.length > 0 && <SectionLabel>{t('failedHeading')}</SectionLabel>}
      {failedRows.map(row => (
        <FailedChangeCard key={row.id} row={row} />
      ))}
      {pendingRows.length > 0 && (
        <>
          <SectionLabel>{t('pendingHeading')}</SectionLabel>
          <Notice message={t('pendingNotice')} />
        </>
      )}
      {pendingRows.map(({ id, title, subtitle }) => (
        <ListRow key={id} title={title} subtitle={subtitle} leading={<IconTile icon={Clock} />} />
      ))}
      {overflowText ? <Footnote>{overflowText}</Footnote> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.surfaceInset },
});
