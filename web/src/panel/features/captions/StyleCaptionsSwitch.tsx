import type { StyleEditor } from '@versicle/core/styles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../ui';

export function StyleCaptionsSwitch({ editor }: { editor: StyleEditor }): ReactElement {
  const { t } = useTranslation('captions');
  return (
    <SwitchRow
      label={t('style.title')}
      description={t('style.description')}
      value={editor.style.showCaptions}
      onChange={showCaptions => editor.saveChanges({ showCaptions })}
    />
  );
}
