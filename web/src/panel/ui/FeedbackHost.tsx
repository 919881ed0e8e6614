import { useFeedbackState, type Confirmation, type Toast } from '@versicle/core/feedback';
import clsx from 'clsx';
import { X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from './Button';
import { Dialog } from './Dialog';
import styles from './FeedbackHost.module.css';
import { Row } from './Layout';
import { Text } from './Text';

function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;
  return (
    <Dialog title={title} description={message} onClose={() => resolve(false)}>
      <Row justify="flex-end">
        <Button onClick={() => resolve(false)}>{cancelLabel ?? t('cancel')}</Button>
        <Button variant={isDestructive ? 'danger' : 'primary'} onClick={() => resolve(true)}>
          {confirmLabel}
        </Button>
      </Row>
    </Dialog>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();

  function selectAction(): void {
    onDismiss();
    toast.action?.onSelect();
  }

  return (
    <div className={clsx(styles.toast, toast.tone === 'error' && styles.error)}>
      <div>
        {toast.title && <Text variant="strong">{toast.title}</Text>}
        <Text>{toast.message}</Text>
      </div>
      {toast.action && (
        <Button variant="text" onClick={selectAction}>
          {toast.action.label}
        </Button>
      )}
      <IconButton variant="plain" icon={X} label={t('close')} onClick={onDismiss} />
    </div>
  );
}

/** Renders the confirmations and toasts that screen logic requests through `useFeedback`. */
export function FeedbackHost(): ReactElement {
  const { confirmation, toast, dismissToast } = useFeedbackState();
  return (
    <>
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
      <div aria-live="polite" className={styles.region}>
        {toast && <ToastView toast={toast} onDismiss={dismissToast} />}
      </div>
    </>
  );
}
