import { useAppSelector } from '@versicle/core/store';
import { selectNextSlideSummary } from '@versicle/core/transport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui';
import styles from './Transport.module.css';

/** Names the slide that Forward shows. It fills the free width of its row. */
export function NextSlideSummary(): ReactElement {
  const { t } = useTranslation('panel');
  const nextSlide = useAppSelector(selectNextSlideSummary);
  return (
    <div className={styles.nextSlide}>
      {nextSlide && (
        <>
          <Text variant="overline" isSingleLine>
            {t('nextSlide', { label: nextSlide.label })}
          </Text>
          <Text isSingleLine>{nextSlide.firstLine}</Text>
        </>
      )}
    </div>
  );
}
