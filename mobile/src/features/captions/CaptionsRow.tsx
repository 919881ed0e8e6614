import { useNavigation } from '@react-navigation/native';
import { useCaptionStatus } from '@versicle/core/captions';
import { colors } from '@versicle/core/theme';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../ui';

/** Leads from Displays to Captions. */
export function CaptionsRow(): ReactElement {
  const { t } = useTranslation('captions');
  const navigation = useNavigation();
  const { statusText, isMicrophoneOn } = useCaptionStatus();
  return (
    <ListRow
      title={t('title')}
      subtitle={statusText}
      dotColor={isMicrophoneOn ? colors.error : undefined}
      leading={<IconTile icon={Captions} />}
      hasChevron
      onPress={() => navigation.navigate('Captions')}
    />
  );
}
