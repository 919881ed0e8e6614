import type { MenuAction } from '@versicle/core/feedback';
import { useRangeCalendar, type DateRange } from '@versicle/core/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BAR_MAX_FONT_SCALE, BottomSheet, Button, Chip, commonStyles, Text } from '../../ui';
import { MonthCalendar } from './MonthCalendar';

interface DateRangePickerProps {
  initialRange: DateRange;
  presets: MenuAction[];
  onSubmit: (range: DateRange) => void;
  onClose: () => void;
}

function DateRangePicker({
  initialRange,
  presets,
  onSubmit,
  onClose,
}: DateRangePickerProps): ReactElement {
  const { t } = useTranslation('report');
  const calendar = useRangeCalendar(initialRange);
  return (
    <>
      <View role="radiogroup" aria-label={t('dateRange')} style={commonStyles.wrap}>
        {presets.map(preset => (
          <Chip
            key={preset.id}
            label={preset.label}
            isSelected={preset.isSelected}
            onPress={() => {
              preset.onSelect();
              onClose();
            }}
          />
        ))}
      </View>
      <MonthCalendar calendar={calendar} />
      <View accessible aria-live="polite">
        <Text variant="label" isCentered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {calendar.rangeLabel}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {calendar.prompt}
        </Text>
      </View>
      <Button
        label={t('showReport')}
        onPress={() => {
          onSubmit(calendar.range);
          onClose();
        }}
      />
    </>
  );
}

export function DateRangeSheet({
  isVisible,
  ...pickerProps
}: DateRangePickerProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation('report');
  return (
    <BottomSheet isVisible={isVisible} title={t('dateRange')} onClose={pickerProps.onClose}>
      <DateRangePicker {...pickerProps} />
    </BottomSheet>
  );
}
