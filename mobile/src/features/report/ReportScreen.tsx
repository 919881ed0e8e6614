import { useNavigation } from '@react-navigation/native';
import { useLicenceReport, useReportFilter } from '@versicle/core/report';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionSheet,
  Button,
  Chip,
  commonStyles,
  Header,
  IconButton,
  Screen,
  useSheet,
} from '../../ui';
import { DateRangeSheet } from './DateRangeSheet';
import { ReportContent } from './ReportContent';

/** The other presets are in the date range sheet. */
const VISIBLE_PRESET_COUNT = 2;

export function ReportScreen(): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { filter, presets, setCustomRange, rangeLabel, roomLabel, roomOptions } = useReportFilter();
  const report = useLicenceReport(filter);
  const rangeSheet = useSheet();
  const roomSheet = useSheet();
  const visiblePresets = presets.slice(0, VISIBLE_PRESET_COUNT);
  const isCustom = !visiblePresets.some(preset => preset.isSelected);

  const header = (
    <>
      <Header
        title={t('title')}
        subtitle={isCustom ? `${rangeLabel} · ${roomLabel}` : roomLabel}
        onBack={navigation.goBack}
      >
        {roomOptions.length > 0 && (
          <IconButton icon={ListFilter} label={t('chooseRoom')} onPress={roomSheet.open} />
        )}
      </Header>
      <View role="radiogroup" aria-label={t('dateRange')} style={commonStyles.wrap}>
        {visiblePresets.map(({ id, label, isSelected, onSelect }) => (
          <Chip key={id} label={label} isSelected={isSelected} onPress={onSelect} />
        ))}
        <Chip label={t('custom')} isSelected={isCustom} onPress={rangeSheet.open} />
      </View>
    </>
  );
  const footer = (
    <Button
      icon={Share2}
      label={t('exportCsv')}
      isDisabled={!report.canExport}
      onPress={report.exportCsv}
    />
  );

  return (
    <>
      <Screen isScrollable={!report.rows?.length} header={header} footer={footer}>
        <ReportContent
          report={report}
          onOpenRow={row => navigation.navigate('SongUses', { row, filter })}
          onChangeDates={rangeSheet.open}
        />
      </Screen>
      <DateRangeSheet
        isVisible={rangeSheet.isVisible}
        initialRange={filter}
        presets={presets.slice(VISIBLE_PRESET_COUNT)}
        onSubmit={setCustomRange}
        onClose={rangeSheet.close}
      />
      <ActionSheet
        isVisible={roomSheet.isVisible}
        title={t('chooseRoom')}
        actions={roomOptions}
        onClose={roomSheet.close}
      />
    </>
  );
}
