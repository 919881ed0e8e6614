import { useNavigation } from '@react-navigation/native';
import { useBrowserLinkForm } from '@versicle/core/displays';
import { displayRoles } from '@versicle/core/output';
import { colors } from '@versicle/core/theme';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenMap';
import {
  Button,
  Card,
  FormTextField,
  Header,
  IconTile,
  ListRow,
  Notice,
  Screen,
  SectionLabel,
} from '../../ui';
import { LinkDetails } from './LinkDetails';
import { roleIcons } from './roleIcons';
import type { DisplaysParamList } from './screens';

export function BrowserLinkScreen({
  route,
}: ScreenProps<DisplaysParamList, 'BrowserLink'>): ReactElement {
  const { t } = useTranslation(['displays', 'common']);
  const navigation = useNavigation();
  const [link, setLink] = useState(route.params?.link);
  const form = useBrowserLinkForm(setLink);
  const header = (
    <Header
      title={t('link.title')}
      subtitle={link?.display.name ?? t('link.subtitle')}
      onBack={navigation.goBack}
    />
  );

  if (link) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} variant="secondary" onPress={navigation.goBack} />}
      >
        <LinkDetails link={link} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button label={t('link.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      {form.submitError ? <Notice tone="error" message={form.submitError} /> : null}
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('name')}
          placeholder={form.defaultName}
          enterKeyHint="done"
        />
      </Card>
      <SectionLabel>{t('chooseRole')}</SectionLabel>
      {displayRoles.map(role => (
        <ListRow
          key={role}
          role="radio"
          aria-checked={role === form.role}
          title={t(`roles.${role}`)}
          subtitle={t(`roleDescriptions.${role}`)}
          leading={<IconTile icon={roleIcons[role]} />}
          accessory={role === form.role && <Check size={20} color={colors.primary} />}
          isHighlighted={role === form.role}
          onPress={() => form.setRole(role)}
        />
      ))}
    </Screen>
  );
}
