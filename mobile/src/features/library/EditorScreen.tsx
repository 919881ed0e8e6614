import { useNavigation } from '@react-navigation/native';
import { selectLivePosition } from '@versicle/core/live';
import { useAppSelector } from '@versicle/core/store';
import { colors } from '@versicle/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen, useIsShortWindow } from '../../ui';
import { NextSlideSummary } from '../live/NextSlideSummary';
import { StepButtons } from '../live/StepButtons';

interface EditorScreenProps {
  title: string;
  /** Whether the record being edited is on the screens. */
  isLive: boolean;
  onSave: () => void;
  /** Stays below the form, above Back and Forward. */
  dock?: ReactNode;
  children: ReactNode;
}

/** The frame of an editor. While the room is live, Back and Forward stay below the form. */
export function EditorScreen({
  title,
  isLive,
  onSave,
  dock,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const navigation = useNavigation();
  const isRoomLive = useAppSelector(state => selectLivePosition(state) !== null);
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={isLive ? t('liveNow') : undefined}
          dotColor={colors.primary}
          onBack={navigation.goBack}
        >
          <Button label={t('common:save')} size="small" onPress={onSave} />
        </Header>
      }
      footer={
        <>
          {dock}
          {isRoomLive && !isShortWindow && <NextSlideSummary />}
          {isRoomLive && <StepButtons />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
