import { DisplayApiError } from '@versicle/core/displayClient';
import { normalizeCode, PAIRING_CODE_LENGTH } from '@versicle/core/output';
import { useState, type FormEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './DisplayPage.module.css';

const refusalCodes = ['code_expired', 'code_unknown', 'rate_limited'] as const;

interface LinkCodeFormProps {
  onRedeem: (code: string) => Promise<void>;
}

/** Accepts the short code of a browser link, for a screen where a long URL is hard to type. */
export function LinkCodeForm({ onRedeem }: LinkCodeFormProps): ReactElement {
  const { t } = useTranslation('output');
  const [isOpen, setIsOpen] = useState(false);
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function handleSubmit(event: FormEvent): Promise<void> {
    event.preventDefault();
    const code = normalizeCode(input);
    if (code.length !== PAIRING_CODE_LENGTH) {
      setErrorMessage(t('code.wrongLength', { length: PAIRING_CODE_LENGTH }));
      return;
    }
    setIsSubmitting(true);
    try {
      await onRedeem(code);
    } catch (error) {
      const errorCode = error instanceof DisplayApiError ? error.code : null;
      const refusalCode = refusalCodes.find(candidate => candidate === errorCode);
      setErrorMessage(t(`display.errors.${refusalCode ?? 'unavailable'}`));
    } finally {
      setIsSubmitting(false);
    }
  }

  if (!isOpen) {
    return (
      <div className={styles.toolbar}>
        <button type="button" className={styles.button} onClick={() => setIsOpen(true)}>
          {t('display.haveCode')}
        </button>
      </div>
    );
  }
  return (
    <form className={styles.toolbar} onSubmit={handleSubmit}>
      {errorMessage && (
        <p role="alert" className={styles.error}>
          {errorMessage}
        </p>
      )}
      <label>
        {t('code.label')}
        <input
          className={styles.codeInput}
          value={input}
          onChange={event => setInput(event.target.value)}
          aria-invalid={errorMessage !== null}
          autoCapitalize="characters"
          autoComplete="off"
          spellCheck={false}
          autoFocus
        />
      </label>
      <button type="submit" className={styles.primaryButton} disabled={isSubmitting}>
        {t('display.connect')}
      </button>
    </form>
  );
}
