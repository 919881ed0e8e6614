import type { DisplayClient, DisplayState } from '@versicle/core/displayClient';
import { displayRoles } from '@versicle/core/output';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog';
import { MenuButton } from '../ui/MenuButton';
import type { DialogName } from './useOpenDialog';

interface MainMenuProps {
  client: DisplayClient;
  state: DisplayState;
  serverUrl: string;
  /** Opens another dialog, or closes the menu if `dialog` is null. */
  onNavigate: (dialog: DialogName | null) => void;
}

function isConnected(state: DisplayState): boolean {
  return state.phase === 'paired'
    ? !state.output.isOffline
    : state.phase === 'pairing' && state.pairing !== null;
}

export function MainMenu({ client, state, serverUrl, onNavigate }: MainMenuProps): ReactElement {
  const { t } = useTranslation(['tv', 'output']);
  const update = state.phase === 'paired' ? state.output.update : null;
  // Read once, so that a message that arrives or expires does not move the focus.
  const [hasStageMessage] = useState(Boolean(update?.stageMessage));
  const role = displayRoles.find(displayRole => displayRole === update?.role);
  const status = t(isConnected(state) ? 'connected' : 'offline');

  function runAndClose(action: () => void): void {
    action();
    onNavigate(null);
  }

  return (
    <Dialog
      title={update?.roomName ?? t('notPaired')}
      message={role ? `${t(`roles.${role}`)} · ${status}` : status}
    >
      {hasStageMessage && (
        <MenuButton
          icon={MessageSquareX}
          label={t('output:stage.clearMessage')}
          hasInitialFocus
          onPress={() => runAndClose(client.clearStageMessage)}
        />
      )}
      {update === null && (
        <MenuButton
          icon={RefreshCw}
          label={t('refreshCode')}
          hasInitialFocus
          onPress={() => runAndClose(client.startPairing)}
        />
      )}
      <MenuButton
        icon={Server}
        label={t('server.title')}
        detail={serverUrl}
        hasInitialFocus={update !== null && !hasStageMessage}
        onPress={() => onNavigate('server')}
      />
      {update !== null && (
        <MenuButton icon={Unlink} label={t('unpair.action')} onPress={() => onNavigate('unpair')} />
      )}
      <MenuButton icon={X} label={t('close')} onPress={() => onNavigate(null)} />
    </Dialog>
  );
}
