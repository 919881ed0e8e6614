import { FOLLOW_CODE_LENGTH, normalizeCode } from '@versicle/core/output';
import { useId, useState, type FormEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './CodeEntryPage.module.css';
import { Notice } from './Notice';

export type CodePrompt = 'initial' | 'unknownCode' | 'codeChanged' | 'roomClosed';

interface CodeEntryPageProps {
  prompt: CodePrompt;
  initialCode?: string;
}

const FOLLOW_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${FOLLOW_CODE_LENGTH}}$`);

export function CodeEntryPage({ prompt, initialCode = '' }: CodeEntryPageProps): ReactElement {
  const { t } = useTranslation('output');
  const [input, setInput] = useState(initialCode);
  const [isInvalid, setIsInvalid] = useState(false);
  const errorId = useId();

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    const code = normalizeCode(input);
    const isValid = FOLLOW_CODE_PATTERN.test(code);
    setIsInvalid(!isValid);
    if (isValid) {
      location.assign(`/f/${code}`);
    }
  }

  return (
    <main className={styles.page}>
      <Notice
        headingTag="h1"
        title={t(`follower.prompts.${prompt}.title`)}
        message={t(`follower.prompts.${prompt}.message`)}
      />
      <form className={styles.form} onSubmit={handleSubmit}>
        <label>
          <span className={styles.label}>{t('code.label')}</span>
          <input
            className={styles.input}
            value={input}
            onChange={event => setInput(event.target.value)}
            aria-invalid={isInvalid}
            aria-describedby={isInvalid ? errorId : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect="off"
            enterKeyHint="go"
            spellCheck={false}
          />
        </label>
        {isInvalid && (
          <p id={errorId} role="alert" className={styles.error}>
            {t('code.wrongLength', { length: FOLLOW_CODE_LENGTH })}
          </p>
        )}
        <button type="submit" className={styles.submit}>
          {t('follower.join')}
        </button>
      </form>
    </main>
  );
}
