import type { DisplayLink } from '@versicle/core/api';
import { useDisplayAddress, useShareLink } from '@versicle/core/displays';
import { formatPairingCode } from '@versicle/core/output';
import { colors, radii, spacing } from '@versicle/core/theme';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Notice, Text } from '../../ui';

export function LinkDetails({ link }: { link: DisplayLink }): ReactElement {
  const { t } = useTranslation('displays');
  const shareLink = useShareLink();
  const address = useDisplayAddress();

  return (
    <>
      <Card>
        <Text role="heading" variant="overline" color="textMuted">
          {t('link.openHeading')}
        </Text>
        <View style={styles.urlBox}>
          <Text variant="mono" selectable>
            {link.url}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {t('link.openHint')}
        </Text>
        <Button label={t('link.share')} icon={Share2} onPress={() => shareLink(link.url)} />
      </Card>
      {link.display.role === 'stream' && <Notice message={t('link.obsHint')} />}
      <Card>
        <Text role="heading" variant="overline" color="textMuted">
          {t('link.codeHeading')}
        </Text>
        <Text variant="code" color="primary" isCentered selectable allowFontScaling={false}>
          {formatPairingCode(link.code)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('link.codeHint', { address })}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  urlBox: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.surfaceInset },
});
