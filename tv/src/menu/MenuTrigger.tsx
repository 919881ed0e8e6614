import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { ScaledOverlay } from '../ui/ScaledOverlay';
import { TvText } from '../ui/TvText';

interface MenuTriggerProps {
  hasHint: boolean;
  onPress: () => void;
}

/** A transparent full-screen button. It holds the focus, so it receives the remote's Select. */
export function MenuTrigger({ hasHint, onPress }: MenuTriggerProps): ReactElement {
  const { t } = useTranslation('tv');
  return (
    <>
      {hasHint && (
        <ScaledOverlay style={styles.hint}>
          <TvText color="textMuted">{t('menuHint')}</TvText>
        </ScaledOverlay>
      )}
      <Pressable
        role="button"
        aria-label={t('openMenu')}
        hasTVPreferredFocus
        style={[StyleSheet.absoluteFill, styles.trigger]}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', justifyContent: 'flex-end' },
  trigger: { outlineWidth: 0, outlineStyle: 'solid' },
});
