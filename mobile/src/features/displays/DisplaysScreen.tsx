import { useNavigation } from '@react-navigation/native';
import { useDisplayList } from '@versicle/core/displays';
import { useShareSummary } from '@versicle/core/share';
import { spacing } from '@versicle/core/theme';
import Link from 'lucide-react-native/icons/link';
import Palette from 'lucide-react-native/icons/palette';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  IconTile,
  ListRow,
  Notice,
  Screen,
  SCREEN_GAP,
} from '../../ui';
import { CaptionsRow } from '../captions/CaptionsRow';
import { DisplayRow } from './DisplayRow';

export function DisplaysScreen(): ReactElement {
  const { t } = useTranslation(['displays', 'share', 'styles']);
  const navigation = useNavigation();
  const { subtitle, entries, emptyState, isConnected, canManage } = useDisplayList();
  const shareSummary = useShareSummary();

  return (
    <Screen header={<Header title={t('title')} subtitle={subtitle} />}>
      {!isConnected && <Notice tone="warning" message={t('offlineNotice')} />}
      {emptyState && <EmptyState icon={Tv} {...emptyState} />}
      {entries.map(entry => (
        <DisplayRow key={entry.display.id} entry={entry} canManage={canManage} />
      ))}
      {canManage && (
        <View style={styles.actions}>
          <Button
            label={t('pair.scan')}
            icon={ScanLine}
            style={styles.action}
            onPress={() => navigation.navigate('PairDisplay')}
          />
          <Button
            label={t('link.title')}
            icon={Link}
            variant="secondary"
            style={styles.action}
            onPress={() => navigation.navigate('BrowserLink')}
          />
        </View>
      )}
      <ListRow
        title={t('share:title')}
        subtitle={shareSummary}
        leading={<IconTile icon={QrCode} />}
        hasChevron
        onPress={() => navigation.navigate('Share')}
      />
      {canManage && (
        <ListRow
          title={t('styles:title')}
          subtitle={t('styles:summary')}
          leading={<IconTile icon={Palette} />}
          hasChevron
          onPress={() => navigation.navigate('Styles')}
        />
      )}
      <CaptionsRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SCREEN_GAP, marginBottom: spacing.sm },
  action: { flexGrow: 1, flexBasis: 150, paddingHorizontal: spacing.md },
});
