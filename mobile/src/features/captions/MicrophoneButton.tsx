import { useNavigation } from '@react-navigation/native';
import { useCaptionStatus } from '@versicle/core/captions';
import { colors } from '@versicle/core/theme';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui';

/** The microphone-on sign of Live Control. It opens Captions. */
export function MicrophoneButton(): ReactElement | null {
  const { t } = useTranslation('captions');
  const navigation = useNavigation();
  if (!useCaptionStatus().isMicrophoneOn) {
    return null;
  }
  return (
    <IconButton
      icon={Mic}
      label={t('microphoneOn')}
      style={styles.button}
      onPress={() => navigation.navigate('Captions')}
    />
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.offlineBanner } });
