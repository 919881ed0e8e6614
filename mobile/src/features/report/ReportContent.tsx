import { FlashList } from '@shopify/flash-list';
import type { LicenceReport, ReportRow } from '@versicle/core/report';
import { spacing } from '@versicle/core/theme';
import ChartBar from 'lucide-react-native/icons/chart-bar-decreasing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BOTTOM_FADE_HEIGHT,
  BottomFade,
  Button,
  Card,
  commonStyles,
  EmptyState,
  ErrorState,
  LoadingState,
  SCREEN_GAP,
  Text,
} from '../../ui';
import { SongCountRow } from './SongCountRow';
import { UnnumberedNotice } from './UnnumberedNotice';

function ReportSummary({ report }: { report: LicenceReport }): ReactElement {
  const { t } = useTranslation('report');
  const songs = report.unnumberedSongs;
  return (
    <View style={styles.summary}>
      <View style={styles.totals}>
        {report.totals.map(({ label, value }) => (
          <Card key={label} accessible style={styles.total}>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
              {value}
            </Text>
            <Text variant="overline" color="textMuted">
              {label}
            </Text>
          </Card>
        ))}
      </View>
      <UnnumberedNotice songs={songs} message={t('unnumberedCount', { count: songs.length })} />
    </View>
  );
}

interface ReportContentProps {
  report: LicenceReport;
  onOpenRow: (row: ReportRow) => void;
  onChangeDates: () => void;
}

export function ReportContent({
  report,
  onOpenRow,
  onChangeDates,
}: ReportContentProps): ReactElement {
  const { t } = useTranslation('report');
  const { rows, loadError } = report;
  if (loadError !== undefined) {
    return <ErrorState title={t('loadFailed')} message={loadError} onRetry={report.reload} />;
  }
  if (rows === undefined) {
    return <LoadingState />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState icon={ChartBar} title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('changeDates')} variant="secondary" onPress={onChangeDates} />
      </EmptyState>
    );
  }
  return (
    <View style={commonStyles.fill}>
      <FlashList
        data={rows}
        keyExtractor={row => row.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={<ReportSummary report={report} />}
        renderItem={({ item: row, index }) => (
          <SongCountRow
            row={row}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onPress={() => onOpenRow(row)}
          />
        )}
      />
      <BottomFade />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: BOTTOM_FADE_HEIGHT },
  summary: { gap: SCREEN_GAP, paddingBottom: SCREEN_GAP },
  totals: { flexDirection: 'row', gap: SCREEN_GAP },
  total: { flex: 1, gap: 0, padding: spacing.lg },
  value: { fontSize: 34, lineHeight: 38 },
});
