import clsx from 'clsx';
import { ChevronLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Row } from './Layout';
import styles from './Page.module.css';
import { Text } from './Text';
import { LogoTile } from './Tile';
import { useGoBack } from './useGoBack';

export function DocumentTitle({ title }: { title: string }): ReactElement {
  return <title>{`${title} · Versicle`}</title>;
}

function BackButton({ parentPath }: { parentPath: string }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('goBack')} onClick={useGoBack(parentPath)} />;
}

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Shows a back button, which opens this path when the page was loaded directly. */
  parentPath?: string;
  isWide?: boolean;
  /** Fits the page to the window, for a child with `flex: 1` that scrolls by itself. */
  hasFixedHeight?: boolean;
  children: ReactNode;
}

/** A page under the top bar. */
export function Page({
  title,
  subtitle,
  actions,
  parentPath,
  isWide,
  hasFixedHeight,
  children,
}: PageProps): ReactElement {
  return (
    <div className={clsx(styles.page, isWide && styles.wide, hasFixedHeight && styles.fixedHeight)}>
      <DocumentTitle title={title} />
      <Row gap="md">
        {parentPath && <BackButton parentPath={parentPath} />}
        <div className={styles.titles}>
          <Text as="h1" variant="title" isSingleLine>
            {title}
          </Text>
          {subtitle && <Text variant="caption">{subtitle}</Text>}
        </div>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </div>
  );
}

/** A centred page without the top bar, for visitors who have no room yet. Children supply the h1. */
export function StandalonePage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <main className={styles.standalone}>
      <DocumentTitle title={title} />
      <Row gap="md">
        <LogoTile size={56} />
        <Text variant="title">Versicle</Text>
      </Row>
      {children}
    </main>
  );
}
