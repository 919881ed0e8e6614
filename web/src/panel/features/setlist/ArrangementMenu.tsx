import type { SetlistEntry } from '@versicle/core/setlist';
import { useItemOptions, useSetlist } from '@versicle/core/setlistEditor';
import { ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Button } from '../../ui';

/** Chooses the arrangement of a setlist entry. Renders nothing unless its song has several. */
export function ArrangementMenu({ entry }: { entry: SetlistEntry }): ReactElement | null {
  const { t } = useTranslation('songEditor');
  const { arrangementOptions } = useItemOptions(useSetlist(), entry);
  const selectedOption = arrangementOptions.find(option => option.isSelected);
  if (!selectedOption) {
    return null;
  }
  return (
    <ActionMenu actions={arrangementOptions}>
      <Button trailingIcon={ChevronDown}>
        {t('arrangementNamed', { name: selectedOption.label })}
      </Button>
    </ActionMenu>
  );
}
