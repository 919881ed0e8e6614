import type { ReportRow } from '@versicle/core/report';
import { colors, radii, spacing } from '@versicle/core/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, commonStyles, Text, Touchable } from '../../ui';

interface SongCountRowProps {
  row: ReportRow;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

/** The rows of the virtualised list each draw their part of one card. */
export function SongCountRow({ row, isFirst, isLast, onPress }: SongCountRowProps): ReactElement {
  const { t } = useTranslation('report');
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <Touchable aria-label={row.accessibleName} style={styles.content} onPress={onPress}>
        <View style={commonStyles.row}>
          <Text variant="bodyBold" numberOfLines={2} style={commonStyles.shrink}>
            {row.title}
          </Text>
          <View style={styles.number}>
            {!row.ccliNumber && <TriangleAlert size={13} color={colors.primary} />}
            <Text
              variant="caption"
              color={row.ccliNumber ? 'textMuted' : 'primary'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {row.ccliNumber ?? t('unnumberedFlag')}
            </Text>
          </View>
          <Text variant="captionBold">{row.useCount}</Text>
        </View>
        <View style={[styles.bar, { width: `${row.barPercent}%` }]} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTranslucent,
  },
  first: {
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  number: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { minWidth: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
});
