import { selectStageMessage } from '@versicle/core/liveControl';
import { useAppSelector } from '@versicle/core/store';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, DockButton, useSheet } from '../../ui';
import { StageMessageForm } from './StageMessageForm';

export function StageMessageButton(): ReactElement {
  const { t } = useTranslation('live', { keyPrefix: 'stageMessage' });
  const text = useAppSelector(selectStageMessage);
  const sheet = useSheet();
  return (
    <>
      <DockButton
        icon={text === null ? MessageSquare : MessageSquareText}
        label={t('button')}
        aria-label={text === null ? t('title') : t('activeTitle', { text })}
        isActive={text !== null}
        onPress={() => sheet.open()}
      />
      <BottomSheet
        isVisible={sheet.isVisible}
        title={t('title')}
        subtitle={t('subtitle')}
        onClose={sheet.close}
      >
        <StageMessageForm onApplied={sheet.close} />
      </BottomSheet>
    </>
  );
}
