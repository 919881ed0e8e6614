import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog';
import { MenuButton } from '../ui/MenuButton';
import { TvText } from '../ui/TvText';

interface UnpairDialogProps {
  roomName: string;
  onUnpair: () => Promise<void>;
  onCancel: () => void;
}

export function UnpairDialog({ roomName, onUnpair, onCancel }: UnpairDialogProps): ReactElement {
  const { t } = useTranslation('tv');
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Dialog title={t('unpair.title')} message={t('unpair.message', { roomName })}>
      <MenuButton icon={X} label={t('cancel')} hasInitialFocus onPress={onCancel} />
      <MenuButton
        icon={Unlink}
        label={t('unpair.action')}
        onPress={() => onUnpair().catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <TvText role="alert" color="error">
          {t('unpair.failed')}
        </TvText>
      )}
    </Dialog>
  );
}
