import { useNavigation } from '@react-navigation/native';
import { useRoomNameForm } from '@versicle/core/rooms';
import { spacing } from '@versicle/core/theme';
import { Logo } from '@versicle/native-ui/brand';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  commonStyles,
  FormTextField,
  IconButton,
  Screen,
  Text,
  useIsKeyboardOpen,
} from '../../ui';
import { welcomeStyles } from './welcomeStyles';

const SUGGESTION_NAMES = ['morning', 'hall', 'youth'] as const;

export function NameRoomScreen(): ReactElement {
  const { t } = useTranslation('welcome', { keyPrefix: 'nameRoom' });
  const navigation = useNavigation();
  const { control, setValue, submit } = useRoomNameForm();
  const isKeyboardOpen = useIsKeyboardOpen();
  const suggestions = SUGGESTION_NAMES.map(name => t(`suggestions.${name}`));

  return (
    <Screen
      isFullWidth
      header={
        <IconButton
          icon={Settings}
          label={t('settings')}
          variant="muted"
          style={welcomeStyles.headerButton}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <View style={welcomeStyles.actions}>
          <Button label={t('submit')} onPress={submit} />
        </View>
      }
    >
      <View style={[welcomeStyles.content, isKeyboardOpen && styles.compactContent]}>
        {!isKeyboardOpen && <Logo />}
        <Text role="heading" variant={isKeyboardOpen ? 'title' : 'display'}>
          {t('title')}
        </Text>
        <Text color="textMuted" style={!isKeyboardOpen && welcomeStyles.message}>
          {t('message')}
        </Text>
        <FormTextField
          control={control}
          name="name"
          label={t('label')}
          placeholder={t('placeholder')}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <View style={commonStyles.wrap}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue('name', suggestion, { shouldValidate: true })}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ compactContent: { gap: spacing.md, paddingVertical: 0 } });
