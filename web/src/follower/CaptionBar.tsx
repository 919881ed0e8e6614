import type { Caption } from '@versicle/core/output';
import Captions from 'lucide-react/icons/captions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './CaptionBar.module.css';

export function CaptionBar({ caption }: { caption: Caption | null }): ReactElement {
  const { t } = useTranslation('output');
  return (
    <section aria-label={t('layers.caption')} className={styles.bar}>
      <Captions size={20} className={styles.icon} />
      <div className={styles.viewport}>
        <p dir="auto" className={styles.text}>
          {caption?.finalText}{' '}
          <span className={styles.interim}>
            {caption ? caption.interimText : t('follower.captionsIdle')}
          </span>
        </p>
      </div>
    </section>
  );
}
