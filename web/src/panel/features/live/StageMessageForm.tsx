import { useStageMessage } from '@versicle/core/liveControl';
import { SendHorizontal, X } from 'lucide-react';
import { useRef, type ReactElement, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Stack, Text, TextField } from '../../ui';
import styles from './StageMessageForm.module.css';

export function StageMessageForm(): ReactElement {
  const { t } = useTranslation('live', { keyPrefix: 'stageMessage' });
  const inputRef = useRef<HTMLInputElement>(null);

  // The shortcut keys are ignored while the field has the focus.
  function releaseFocus(): void {
    inputRef.current?.blur();
  }

  const composer = useStageMessage(releaseFocus);
  const { activeMessage, presets } = composer;
  const hasTypedMessage = activeMessage !== null && !presets.some(preset => preset.isActive);

  function submitDraft(event: SyntheticEvent): void {
    event.preventDefault();
    void composer.sendDraft();
  }

  return (
    <Stack
      as="form"
      gap="sm"
      aria-label={t('title')}
      className={styles.form}
      onSubmit={submitDraft}
    >
      <Text as="h2" variant="overline">
        {t('title')}
      </Text>
      <TextField
        ref={inputRef}
        label={t('label')}
        isLabelHidden
        placeholder={t('placeholder')}
        value={composer.draft}
        error={composer.error}
        hint={composer.warning}
        trailing={
          <>
            <Text as="span" variant="caption" className={styles.counter}>
              {composer.lengthText}
            </Text>
            {composer.canSend && (
              <IconButton type="submit" variant="plain" icon={SendHorizontal} label={t('send')} />
            )}
          </>
        }
        onChange={event => composer.setDraft(event.target.value)}
        onKeyDown={event => event.key === 'Escape' && releaseFocus()}
      />
      <Row className={styles.presets}>
        {hasTypedMessage && (
          <Button
            variant="primary"
            trailingIcon={X}
            aria-label={t('clear')}
            onClick={composer.clearMessage}
          >
            {activeMessage}
          </Button>
        )}
        {presets.map(({ text, isActive, toggle }) => (
          <Button
            key={text}
            aria-pressed={isActive}
            trailingIcon={isActive ? X : undefined}
            disabled={!composer.isConnected}
            onClick={toggle}
          >
            {text}
          </Button>
        ))}
      </Row>
    </Stack>
  );
}
