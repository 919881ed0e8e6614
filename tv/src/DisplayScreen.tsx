import { useDisplayState, type DisplayClient } from '@versicle/core/displayClient';
import { colors } from '@versicle/core/theme';
import { OutputView, PairingView } from '@versicle/native-ui/output';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LaunchScreen } from './LaunchScreen';
import { ExitDialog } from './menu/ExitDialog';
import { MainMenu } from './menu/MainMenu';
import { MenuTrigger } from './menu/MenuTrigger';
import { ServerDialog } from './menu/ServerDialog';
import { UnpairDialog } from './menu/UnpairDialog';
import { useOpenDialog } from './menu/useOpenDialog';
import type { TvPlatform } from './platform/types';
import { useImagePreload } from './useImagePreload';

interface DisplayScreenProps {
  platform: TvPlatform;
  client: DisplayClient;
  serverUrl: string;
  onChangeServer: (serverUrl: string) => void;
}

/** Only one of the trigger and the dialogs is mounted at a time, so focus cannot leave it. */
export function DisplayScreen({
  platform,
  client,
  serverUrl,
  onChangeServer,
}: DisplayScreenProps): ReactElement {
  const state = useDisplayState(client);
  const [dialog, setDialog] = useOpenDialog(platform, state);
  useImagePreload(state.phase === 'paired' ? state.output : null);

  return (
    <View style={styles.screen}>
      {state.phase === 'connecting' && <LaunchScreen />}
      {state.phase === 'pairing' && <PairingView pairing={state.pairing} />}
      {state.phase === 'paired' && (
        <OutputView state={state.output} VideoView={platform.VideoView} />
      )}

      {dialog === null && (
        <MenuTrigger hasHint={state.phase === 'pairing'} onPress={() => setDialog('menu')} />
      )}
      {dialog === 'menu' && (
        <MainMenu client={client} state={state} serverUrl={serverUrl} onNavigate={setDialog} />
      )}
      {dialog === 'server' && (
        <ServerDialog
          serverUrl={serverUrl}
          defaultServerUrl={platform.defaultServerUrl}
          onCancel={() => setDialog('menu')}
          onSave={nextServerUrl => {
            setDialog(null);
            onChangeServer(nextServerUrl);
          }}
        />
      )}
      {dialog === 'unpair' && state.phase === 'paired' && (
        <UnpairDialog
          roomName={state.output.update.roomName}
          onUnpair={client.unpair}
          onCancel={() => setDialog('menu')}
        />
      )}
      {dialog === 'exit' && (
        <ExitDialog onExit={platform.exitApp} onCancel={() => setDialog(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
});
