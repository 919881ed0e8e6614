import { useCaptionControl } from '@versicle/core/captions';
import { Captions, CaptionsOff, Mic, MicOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paths } from '../../paths';
import { Button, Card, Columns, EmptyState, IconTile, Notice, Page, Text } from '../../ui';
import { CaptionsSwitch } from './CaptionsSwitch';
import { MicrophoneCard } from './MicrophoneCard';
import { Transcript } from './Transcript';

export function CaptionsPage(): ReactElement {
  const { t } = useTranslation('captions');
  const control = useCaptionControl();
  const { emptyState, permissionNotice, isEngineMissing, isMicrophoneOn, isRecording } = control;
  const buttons = !isEngineMissing && (
    <>
      {!isRecording && (
        <Button
          variant={isMicrophoneOn ? 'secondary' : 'primary'}
          icon={Mic}
          isLoading={control.isStarting}
          onClick={control.startCaptions}
        >
          {t(isMicrophoneOn ? 'takeOver' : 'start')}
        </Button>
      )}
      {isMicrophoneOn && (
        <Button variant="danger" icon={MicOff} onClick={control.stopCaptions}>
          {t('stop')}
        </Button>
      )}
    </>
  );

  return (
    <Page
      title={t('title')}
      parentPath={paths.displays}
      actions={!emptyState && buttons}
      hasFixedHeight
    >
      {permissionNotice && (
        <Notice tone="error">
          <Text variant="strong">{permissionNotice.title}</Text>
          {permissionNotice.message}
        </Notice>
      )}
      {isMicrophoneOn && (
        <Columns align="stretch">
          <MicrophoneCard statusText={control.statusText} hasMeter={isRecording} />
          <Card justify="center">
            <CaptionsSwitch />
          </Card>
        </Columns>
      )}
      {emptyState ? (
        <EmptyState
          illustration={<IconTile icon={isEngineMissing ? CaptionsOff : Captions} />}
          {...emptyState}
        >
          {buttons}
        </EmptyState>
      ) : (
        <Transcript />
      )}
    </Page>
  );
}
