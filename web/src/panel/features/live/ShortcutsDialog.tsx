import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, KeyBadge, Row, Stack, Text } from '../../ui';
import { shortcutKeys, shortcutNames } from './shortcuts';
import styles from './ShortcutsDialog.module.css';

export function ShortcutsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('panel', { keyPrefix: 'shortcuts' });
  const keyLabels: Record<string, string> = {
    ArrowRight: t('keys.right'),
    ArrowDown: t('keys.down'),
    ArrowLeft: t('keys.left'),
    ArrowUp: t('keys.up'),
    ' ': t('keys.space'),
  };
  return (
    <Dialog title={t('title')} description={t('description')} isWide onClose={onClose}>
      <Stack as="ul" gap="xs">
        {shortcutNames.map(name => (
          <Row key={name} as="li" justify="space-between" className={styles.shortcut}>
            <Text>{t(`actions.${name}`)}</Text>
            <Row gap="xs">
              {shortcutKeys[name].map(key => (
                <KeyBadge key={key}>{keyLabels[key] ?? key}</KeyBadge>
              ))}
            </Row>
          </Row>
        ))}
      </Stack>
    </Dialog>
  );
}
