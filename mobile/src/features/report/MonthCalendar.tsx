import type { CalendarDay, RangeCalendar } from '@versicle/core/report';
import { colors, radii, sizes, spacing } from '@versicle/core/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, commonStyles, IconButton, Text, Touchable } from '../../ui';

const shiftButtons = {
  previousYear: { icon: ChevronsLeft, monthCount: -12 },
  previousMonth: { icon: ChevronLeft, monthCount: -1 },
  nextMonth: { icon: ChevronRight, monthCount: 1 },
  nextYear: { icon: ChevronsRight, monthCount: 12 },
};

function DayButton({ day, onPress }: { day: CalendarDay; onPress: () => void }): ReactElement {
  const isEndpoint = day.isFirst || day.isLast;
  const textColor = day.isInMonth ? 'text' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-label={day.accessibleName}
      aria-checked={day.isInRange}
      style={[
        styles.cell,
        day.isInRange && styles.inRange,
        day.isFirst && styles.first,
        day.isLast && styles.last,
      ]}
      onPress={onPress}
    >
      <View style={[commonStyles.centered, styles.day, isEndpoint && styles.endpoint]}>
        <Text
          variant={day.isInMonth ? 'bodyBold' : 'caption'}
          color={isEndpoint ? 'onPrimary' : textColor}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {day.dayOfMonth}
        </Text>
      </View>
    </Touchable>
  );
}

export function MonthCalendar({ calendar }: { calendar: RangeCalendar }): ReactElement {
  const { t } = useTranslation('report');

  function renderShiftButton(name: keyof typeof shiftButtons): ReactElement {
    const { icon, monthCount } = shiftButtons[name];
    return (
      <IconButton
        icon={icon}
        label={t(`calendar.${name}`)}
        variant="plain"
        onPress={() => calendar.shiftMonth(monthCount)}
      />
    );
  }

  return (
    <View>
      <View style={styles.toolbar}>
        {renderShiftButton('previousYear')}
        {renderShiftButton('previousMonth')}
        <Text
          role="heading"
          variant="label"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={commonStyles.fill}
        >
          {calendar.monthLabel}
        </Text>
        {renderShiftButton('nextMonth')}
        {renderShiftButton('nextYear')}
      </View>
      <View aria-hidden style={styles.grid}>
        {calendar.weekdayLabels.map((label, index) => (
          <Text key={index} variant="overline" color="textMuted" isCentered style={styles.cell}>
            {label}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {calendar.days.map(day => (
          <DayButton key={day.isoDate} day={day} onPress={() => calendar.selectDay(day.isoDate)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginTop: spacing.sm },
  // Seven cells fit in a row and eight do not, whatever the rounding.
  cell: { flexBasis: '14%', flexGrow: 1 },
  inRange: { backgroundColor: colors.primaryTint },
  first: { borderTopLeftRadius: radii.field, borderBottomLeftRadius: radii.field },
  last: { borderTopRightRadius: radii.field, borderBottomRightRadius: radii.field },
  day: { height: sizes.touchTarget, borderRadius: radii.field },
  endpoint: { backgroundColor: colors.primary },
});
