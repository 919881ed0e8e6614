import type { ReactElement } from 'react';
import styles from './Notice.module.css';

interface NoticeProps {
  title: string;
  message: string;
  headingTag?: 'h1' | 'h2' | 'p';
}

export function Notice({ title, message, headingTag: Heading = 'h2' }: NoticeProps): ReactElement {
  return (
    <div className={styles.notice}>
      <img src="/favicon.svg" alt="" width={72} height={72} />
      <Heading className={styles.title}>{title}</Heading>
      <p className={styles.message}>{message}</p>
    </div>
  );
}
