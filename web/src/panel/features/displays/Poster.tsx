import type { FollowLink } from '@versicle/core/share';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import styles from './Poster.module.css';

/** A one-page poster that replaces the panel when the page is printed. */
export function Poster({ link, roomName }: { link: FollowLink; roomName: string }): ReactElement {
  const { t } = useTranslation(['share', 'output']);
  return createPortal(
    <article className={styles.poster}>
      <p className={styles.roomName}>{roomName}</p>
      <h1 className={styles.heading}>{t('poster.heading')}</h1>
      <QRCodeSVG className={styles.qrCode} value={link.url} level="Q" aria-label={t('qrCode')} />
      <p>{t('poster.instructions', { address: link.entryAddress })}</p>
      <p className={styles.code}>{link.code}</p>
      <p>{t('output:followCode.footnote')}</p>
    </article>,
    document.body,
  );
}
