import { LoaderCircle } from 'lucide-react';
import type { ReactElement } from 'react';
import styles from './Spinner.module.css';

export function Spinner({ size = 18 }: { size?: number }): ReactElement {
  return <LoaderCircle size={size} className={styles.spinner} />;
}
