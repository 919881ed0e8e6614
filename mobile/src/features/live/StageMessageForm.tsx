import { useStageMessage } from '@versicle/core/liveControl';
import { spacing } from '@versicle/core/theme';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, commonStyles, IconButton, Notice, Text, TextField } from '../../ui';

export function StageMessageForm({ onApplied }: { onApplied?: () => void }): ReactElement {
  const { t } = useTranslation('live', { keyPrefix: 'stageMessage' });
  const composer = useStageMessage(onApplied);
  return (
    <>
      <View style={styles.inputRow}>
        <TextField
          label={t('label')}
          isLabelHidden
          placeholder={t('placeholder')}
          value={composer.draft}
          error={composer.error}
          enterKeyHint="send"
          trailing={
            composer.draft !== '' && (
              <Text variant="caption" color="textMuted">
                {composer.lengthText}
              </Text>
            )
          }
          style={commonStyles.fill}
          onChangeText={composer.setDraft}
          onSubmitEditing={composer.sendDraft}
        />
        <IconButton
          icon={ArrowUp}
          label={t('send')}
          variant="primary"
          isDisabled={!composer.canSend}
          style={styles.sendButton}
          onPress={composer.sendDraft}
        />
      </View>
      <View style={commonStyles.wrap}>
        {composer.presets.map(({ text, isActive, toggle }) => (
          <Chip
            key={text}
            role="switch"
            label={text}
            isSelected={isActive}
            isDisabled={!composer.isConnected}
            onPress={toggle}
          />
        ))}
      </View>
      {composer.activeMessage !== null && (
        <Notice
          tone="warning"
          icon={MessageSquareText}
          title={t('showing')}
          message={composer.activeMessage}
          action={{ label: t('clear'), onSelect: composer.clearMessage }}
        />
      )}
      {composer.warning !== undefined && <Notice message={composer.warning} />}
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', gap: spacing.sm },
  sendButton: { marginTop: 2 },
});
