import { useNavigation } from '@react-navigation/native';
import { useCaptionControl, type CaptionControl } from '@versicle/core/captions';
import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Header, Screen, SCREEN_GAP } from '../../ui';
import { CaptionsSwitch } from './CaptionsSwitch';
import { MicrophoneCard } from './MicrophoneCard';
import { Transcript } from './Transcript';

function CaptionButtons({ control }: { control: CaptionControl }): ReactElement {
  const { t } = useTranslation('captions');
  const { isMicrophoneOn, isRecording } = control;
  return (
    <View style={styles.buttons}>
      {!isRecording && (
        <Button
          variant={isMicrophoneOn ? 'secondary' : 'primary'}
          icon={Mic}
          label={t(isMicrophoneOn ? 'takeOver' : 'start')}
          isLoading={control.isStarting}
          onPress={control.startCaptions}
        />
      )}
      {isMicrophoneOn && (
        <Button
          variant="destructive"
          icon={MicOff}
          label={t('stop')}
          onPress={control.stopCaptions}
        />
      )}
    </View>
  );
}

function CaptionsBody({ control }: { control: CaptionControl }): ReactElement {
  if (control.permissionNotice) {
    const { action, ...explanation } = control.permissionNotice;
    return (
      <EmptyState icon={MicOff} {...explanation}>
        {action && (
          <Button variant="secondary" label={action.label} onPress={() => action.onSelect()} />
        )}
      </EmptyState>
    );
  }
  if (control.emptyState) {
    return (
      <EmptyState icon={control.isEngineMissing ? CaptionsOff : Captions} {...control.emptyState} />
    );
  }
  return (
    <>
      {control.isMicrophoneOn && (
        <MicrophoneCard statusText={control.statusText} hasMeter={control.isRecording} />
      )}
      <Transcript />
      {control.isMicrophoneOn && <CaptionsSwitch />}
    </>
  );
}

export function CaptionsScreen(): ReactElement {
  const { t } = useTranslation('captions');
  const navigation = useNavigation();
  const control = useCaptionControl();
  return (
    <Screen
      isScrollable={Boolean(control.permissionNotice ?? control.emptyState)}
      header={<Header title={t('title')} onBack={navigation.goBack} />}
      footer={!control.isEngineMissing && <CaptionButtons control={control} />}
    >
      <CaptionsBody control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SCREEN_GAP } });
