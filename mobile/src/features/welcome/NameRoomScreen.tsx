import { useNavigation } from '@react-navigation/native';
import { useRoomNameForm } from '@versicle/core/rooms';
import { Logo } from '@versicle/native-ui/brand';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, commonStyles, FormTextField, IconButton, Screen, Text } from '../../ui';
import { welcomeStyles } from './welcomeStyles';

const SUGGESTION_NAMES = ['morning', 'hall', 'youth'] as const;

export function NameRoomScreen(): ReactElement {
  const { t } = useTranslation('welcome', { keyPrefix: 'nameRoom' });
  const navigation = useNavigation();
  const { control, setValue, submit } = useRoomNameForm();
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
      <View style={welcomeStyles.content}>
        <Logo />
        <Text role="heading" variant="display">
          {t('title')}
        </Text>
        <Text color="textMuted" style={welcomeStyles.message}>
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
