import { useJoinRoomForm } from '@versicle/core/team';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button, fontFamilies, FormTextField, Notice } from '../../ui';
import { ScannerCard } from '../../ui/ScannerCard';
import { FormScreen } from './FormScreen';
import { useCloseScreen } from './useCloseScreen';

export function JoinRoomScreen(): ReactElement {
  const { t } = useTranslation('team');
  const form = useJoinRoomForm(useCloseScreen());
  const [scannerStatus, setScannerStatus] = useState<'closed' | 'open' | 'invalidCode'>('closed');
  return (
    <>
      <FormScreen
        title={t('joinTitle')}
        message={t('joinIntro')}
        form={form}
        submitLabel={t('join')}
      >
        <Button
          label={t('scan')}
          variant="secondary"
          icon={ScanLine}
          onPress={() => setScannerStatus('open')}
        />
        <FormTextField
          control={form.control}
          name="code"
          label={t('code')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          inputStyle={styles.code}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('name')}
          hint={t('nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </FormScreen>
      <BottomSheet
        isVisible={scannerStatus !== 'closed'}
        title={t('scan')}
        onClose={() => setScannerStatus('closed')}
      >
        <ScannerCard
          onScan={text => setScannerStatus(form.applyScan(text) ? 'closed' : 'invalidCode')}
        />
        {scannerStatus === 'invalidCode' && <Notice tone="error" message={t('scanInvalid')} />}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fontFamilies.mono, letterSpacing: 2 } });
