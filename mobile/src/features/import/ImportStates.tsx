import {
  useDiscardEntries,
  useFileImport,
  type FailureStage,
  type ReadingStage,
} from '@versicle/core/songImport';
import { colors } from '@versicle/core/theme';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, EmptyState, ProgressBar } from '../../ui';

export function ReadingState({ title, message, fraction }: ReadingStage): ReactElement {
  const { t } = useTranslation();
  const discardEntries = useDiscardEntries();
  return (
    <EmptyState icon={FileSearch} title={title} message={message}>
      {fraction === null ? (
        <ActivityIndicator aria-label={title} color={colors.primary} />
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
      <Button label={t('cancel')} variant="muted" onPress={discardEntries} />
    </EmptyState>
  );
}

export function FailureState({ fileName, cause }: FailureStage): ReactElement {
  const { t } = useTranslation('import');
  const { pickFiles } = useFileImport();
  const discardEntries = useDiscardEntries();
  return (
    <EmptyState icon={FileX} title={t('failureTitle')} message={`${fileName}\n\n${cause}`}>
      <Button label={t('chooseOtherFiles')} onPress={pickFiles} />
      <Button label={t('pasteInstead')} variant="muted" onPress={discardEntries} />
    </EmptyState>
  );
}
