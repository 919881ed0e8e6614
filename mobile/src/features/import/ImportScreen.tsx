import { useNavigation } from '@react-navigation/native';
import { useImportStage } from '@versicle/core/songImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../ui';
import { BatchReview } from './BatchReview';
import { FailureState, ReadingState } from './ImportStates';
import { SourceChoices } from './SourceChoices';
import { useImportNavigation } from './useImportNavigation';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const stage = useImportStage(useImportNavigation().openPreview);
  return (
    <Screen
      header={<Header title={t('title')} onBack={navigation.goBack} />}
      isScrollable={stage.name !== 'review'}
    >
      {stage.name === 'choose' && <SourceChoices />}
      {stage.name === 'reading' && <ReadingState {...stage} />}
      {stage.name === 'failure' && <FailureState {...stage} />}
      {stage.name === 'review' && <BatchReview />}
    </Screen>
  );
}
