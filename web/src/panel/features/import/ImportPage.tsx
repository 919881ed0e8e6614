import { useImportStage } from '@versicle/core/songImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Page } from '../../ui';
import { BatchReview } from './BatchReview';
import { FailureState, ReadingState } from './ImportStates';
import { SourceChoices } from './SourceChoices';

export function ImportPage(): ReactElement {
  const { t } = useTranslation('import');
  const navigate = useNavigate();
  const openPreview = (entryId: string): void => void navigate(`${paths.import}/${entryId}`);
  const stage = useImportStage(openPreview);
  return (
    <Page title={t('title')} parentPath={paths.library} hasFixedHeight={stage.name === 'review'}>
      {stage.name === 'choose' && <SourceChoices />}
      {stage.name === 'reading' && <ReadingState {...stage} />}
      {stage.name === 'failure' && <FailureState {...stage} />}
      {stage.name === 'review' && <BatchReview onPreview={openPreview} />}
    </Page>
  );
}
