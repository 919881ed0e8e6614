import { resolveServerAddress } from '@versicle/core/serverAddress';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressInput } from '../ui/AddressInput';
import { Dialog } from '../ui/Dialog';
import { MenuButton } from '../ui/MenuButton';

interface ServerDialogProps {
  serverUrl: string;
  defaultServerUrl: string;
  onSave: (serverUrl: string) => void;
  onCancel: () => void;
}

export function ServerDialog({
  serverUrl,
  defaultServerUrl,
  onSave,
  onCancel,
}: ServerDialogProps): ReactElement {
  const { t } = useTranslation('tv');
  const [address, setAddress] = useState(serverUrl);
  const [error, setError] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  // Cancelling during a slow check must not change the server afterwards.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submitAddress(): Promise<void> {
    setError(undefined);
    setIsChecking(true);
    const result = await resolveServerAddress(address);
    setIsChecking(false);
    if ('error' in result) {
      setError(t(`server.${result.error}`));
    } else if (isMounted.current) {
      onSave(result.serverUrl);
    }
  }

  return (
    <Dialog title={t('server.title')} message={t('server.hint')}>
      <AddressInput
        label={t('server.title')}
        value={address}
        error={error}
        onChangeText={setAddress}
        onSubmit={submitAddress}
      />
      <MenuButton
        icon={Check}
        label={t(isChecking ? 'server.checking' : 'server.connect')}
        onPress={submitAddress}
      />
      {serverUrl !== defaultServerUrl && (
        <MenuButton
          icon={RotateCcw}
          label={t('server.useDefault')}
          detail={defaultServerUrl}
          onPress={() => onSave(defaultServerUrl)}
        />
      )}
      <MenuButton icon={X} label={t('cancel')} onPress={onCancel} />
    </Dialog>
  );
}
