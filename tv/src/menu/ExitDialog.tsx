import LogOut from 'lucide-react-native/icons/log-out';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog';
import { MenuButton } from '../ui/MenuButton';
import { TvText } from '../ui/TvText';

interface ExitDialogProps {
  /** Absent if the platform does not let an app exit by itself. */
  onExit?: () => void;
  onCancel: () => void;
}

export function ExitDialog({ onExit, onCancel }: ExitDialogProps): ReactElement {
  const { t } = useTranslation('tv');

  // Android keeps the process alive, so an open dialog would be there at the next launch.
  function closeAndExit(): void {
    onCancel();
    onExit?.();
  }

  return (
    <Dialog title={t('exit.title')} message={t('exit.message')}>
      <MenuButton icon={Tv} label={t('exit.stay')} hasInitialFocus onPress={onCancel} />
      {onExit ? (
        <MenuButton icon={LogOut} label={t('exit.leave')} onPress={closeAndExit} />
      ) : (
        <TvText color="textMuted">{t('exit.pressBackAgain')}</TvText>
      )}
    </Dialog>
  );
}
