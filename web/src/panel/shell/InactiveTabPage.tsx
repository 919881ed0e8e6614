import { createOperatorI18n } from '@versicle/core/i18n';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, StandalonePage, Text } from '../ui';

/** A single tab acquires the lock within this delay, so it never shows this page. */
const DISPLAY_DELAY_MS = 600;

interface InactiveTabPageProps {
  locale: string;
  onActivate: () => void;
}

export function InactiveTabPage({ locale, onActivate }: InactiveTabPageProps): ReactElement | null {
  const [t] = useState(() => createOperatorI18n(locale).getFixedT(null, 'panel'));
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <StandalonePage title={t('inactiveTab.title')}>
      <Text as="h1" variant="display">
        {t('inactiveTab.title')}
      </Text>
      <Text tone="muted">{t('inactiveTab.message')}</Text>
      <Button variant="primary" size="large" onClick={onActivate}>
        {t('inactiveTab.activate')}
      </Button>
    </StandalonePage>
  );
}
