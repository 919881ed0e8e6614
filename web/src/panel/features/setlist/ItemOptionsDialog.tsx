import type { SetlistEntry } from '@versicle/core/setlist';
import { useItemOptions, type ItemList } from '@versicle/core/setlistEditor';
import { ArrowDown, ArrowUp, Pencil, Trash } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getEditorPath } from '../../paths';
import { Button, Dialog, IconButton, Row, SelectField, SwitchRow } from '../../ui';
import { KeyField } from '../library/KeyField';

interface ItemOptionsDialogProps {
  list: ItemList;
  entry: SetlistEntry;
  onClose: () => void;
}

export function ItemOptionsDialog({ list, entry, onClose }: ItemOptionsDialogProps): ReactElement {
  const { t } = useTranslation(['setlist', 'songEditor', 'common']);
  const navigate = useNavigate();
  const { moveUp, moveDown, ...options } = useItemOptions(list, entry);
  const { item } = entry;

  function removeItem(): void {
    onClose();
    list.removeEntry(entry);
  }

  return (
    <Dialog title={entry.title} onClose={onClose}>
      {options.arrangementOptions.length > 0 && (
        <SelectField label={t('songEditor:arrangement')} options={options.arrangementOptions} />
      )}
      {entry.song && (
        <KeyField
          label={t('keyThisWeek')}
          value={item.keyOverride ?? ''}
          emptyLabel={options.defaultKeyLabel}
          onChange={options.setKeyOverride}
        />
      )}
      {options.canLoop && (
        <SwitchRow
          label={t('loop')}
          description={t('loopHint')}
          value={item.loop}
          onChange={options.setLoop}
        />
      )}
      <Row justify="space-between">
        <Row>
          <IconButton
            icon={ArrowUp}
            label={moveUp.label}
            disabled={moveUp.isDisabled}
            onClick={moveUp.onSelect}
          />
          <IconButton
            icon={ArrowDown}
            label={moveDown.label}
            disabled={moveDown.isDisabled}
            onClick={moveDown.onSelect}
          />
        </Row>
        <Row>
          <Button icon={Pencil} onClick={() => navigate(getEditorPath(item.kind, item.refId))}>
            {t('common:edit')}
          </Button>
          <Button variant="danger" icon={Trash} onClick={removeItem}>
            {t('common:remove')}
          </Button>
        </Row>
      </Row>
    </Dialog>
  );
}
