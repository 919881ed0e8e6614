import clsx from 'clsx';
import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import styles from './Dialog.module.css';
import { Text } from './Text';

interface DialogProps {
  title: string;
  description?: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  description,
  isWide,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  // Radix restores the focus only to its own Trigger component.
  const [opener] = useState(document.activeElement);
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className={styles.overlay}>
          <RadixDialog.Content
            className={clsx(styles.dialog, isWide && styles.wide)}
            onCloseAutoFocus={() => opener instanceof HTMLElement && opener.focus()}
            {...(description === undefined && { 'aria-describedby': undefined })}
          >
            <RadixDialog.Title asChild>
              <Text as="h2" variant="title" className={styles.title}>
                {title}
              </Text>
            </RadixDialog.Title>
            {description && (
              <RadixDialog.Description asChild>
                <Text tone="muted">{description}</Text>
              </RadixDialog.Description>
            )}
            {children}
            <IconButton
              variant="plain"
              icon={X}
              label={t('close')}
              className={styles.close}
              onClick={onClose}
            />
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
