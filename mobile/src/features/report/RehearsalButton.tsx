import { colors, radii, sizes, spacing } from '@versicle/core/theme';
import { useRehearsal } from '@versicle/core/usage';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, BottomSheet, Text, textStyles, Touchable, useSheet } from '../../ui';
import { RehearsalSwitchRow } from './RehearsalSwitchRow';

/** Follows the title of Live Control's header: a chevron, or a badge while rehearsal mode is on. */
export function RehearsalButton(): ReactElement {
  const { t } = useTranslation('report');
  const { isOn } = useRehearsal();
  const sheet = useSheet();
  return (
    <>
      <Touchable
        aria-label={t(isOn ? 'rehearsal.onLabel' : 'rehearsal.title')}
        style={styles.button}
        onPress={sheet.open}
      >
        {isOn ? (
          <View style={styles.badge}>
            <Text variant="small" color="onSection" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {t('rehearsal.badge')}
            </Text>
          </View>
        ) : (
          <ChevronDown size={18} color={colors.textSecondary} />
        )}
      </Touchable>
      <BottomSheet isVisible={sheet.isVisible} title={t('rehearsal.badge')} onClose={sheet.close}>
        <RehearsalSwitchRow />
        <Text variant="caption" color="textMuted" isCentered>
          {t('rehearsal.explanation')}
        </Text>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from making the title's line taller.
  button: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    marginVertical: (textStyles.heading.lineHeight - sizes.touchTarget) / 2,
    paddingLeft: 6,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
