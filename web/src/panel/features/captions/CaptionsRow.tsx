import { useCaptionStatus } from '@versicle/core/captions';
import { Captions, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { IconTile, ListRow } from '../../ui';

/** Leads from Displays to Captions. */
export function CaptionsRow(): ReactElement {
  const { t } = useTranslation('captions');
  const navigate = useNavigate();
  return (
    <ListRow
      title={t('title')}
      subtitle={useCaptionStatus().statusText}
      leading={<IconTile icon={Captions} />}
      trailing={<ChevronRight size={20} />}
      onClick={() => navigate(paths.captions)}
    />
  );
}
