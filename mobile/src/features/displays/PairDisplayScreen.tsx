import { useNavigation } from '@react-navigation/native';
import { useDisplayAddress, usePairingForm } from '@versicle/core/displays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  commonStyles,
  fontFamilies,
  FormTextField,
  Header,
  Notice,
  ScannerCard,
  Screen,
  useIsKeyboardOpen,
} from '../../ui';

export function PairDisplayScreen(): ReactElement {
  const { t } = useTranslation('displays');
  const navigation = useNavigation();
  const form = usePairingForm(navigation.goBack);
  const address = useDisplayAddress();
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    <Screen
      header={
        <Header title={t('pair.title')} subtitle={t('pair.subtitle')} onBack={navigation.goBack} />
      }
      footer={
        <Card>
          <FormTextField
            control={form.control}
            name="code"
            label={t('pair.code')}
            hint={t('pair.hint', { address })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            inputStyle={styles.codeInput}
            onSubmitEditing={form.submit}
          />
          {form.submitError ? <Notice tone="error" message={form.submitError} /> : null}
          <Button label={t('pair.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
        </Card>
      }
    >
      {/* The scanner stays mounted, so that it does not ask for the camera again. */}
      <View style={[styles.scanner, isKeyboardOpen && commonStyles.hidden]}>
        <ScannerCard onScan={form.handleScan} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { flexGrow: 1 },
  codeInput: { fontFamily: fontFamilies.mono, fontSize: 22, letterSpacing: 2, textAlign: 'center' },
});
