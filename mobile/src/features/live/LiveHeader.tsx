import { useNavigation } from '@react-navigation/native';
import { selectSongCount } from '@versicle/core/library';
import { useConnectionBanner } from '@versicle/core/liveControl';
import type { SetlistEntry } from '@versicle/core/setlist';
import { useAppSelector } from '@versicle/core/store';
import { colors } from '@versicle/core/theme';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Header, IconButton } from '../../ui';
import { MicrophoneButton } from '../captions/MicrophoneButton';
import { RehearsalButton } from '../report/RehearsalButton';
import { FindSongButton } from '../setlist/FindSongButton';
import { useOpenEditor } from '../setlist/useOpenEditor';

const headerPropsByStatus = {
  connected: { dotColor: colors.online },
  reconnecting: { dotColor: colors.primary },
  offline: { tone: 'error', icon: WifiOff },
} as const;

/** The header is also the connection banner, so a change of status never moves the grid. */
export function LiveHeader({ viewedEntry }: { viewedEntry?: SetlistEntry }): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const { status, title, subtitle } = useConnectionBanner();
  const hasSongs = useAppSelector(state => selectSongCount(state) > 0);

  useEffect(() => {
    if (status === 'offline') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [status, title]);

  return (
    <Header
      title={title}
      titleAccessory={<RehearsalButton />}
      subtitle={subtitle}
      {...headerPropsByStatus[status]}
    >
      <MicrophoneButton />
      {hasSongs && <FindSongButton />}
      {viewedEntry ? (
        <IconButton
          icon={Pencil}
          label={t('editItem', { title: viewedEntry.title })}
          onPress={() => openEditor(viewedEntry.item.kind, viewedEntry.item.refId)}
        />
      ) : (
        <IconButton icon={QrCode} label={t('share')} onPress={() => navigation.navigate('Share')} />
      )}
    </Header>
  );
}
