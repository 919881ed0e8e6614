import { formatKey } from '@versicle/core/songs';
import type { SetlistEntry } from '@versicle/core/setlist';
import { useItemOptions, type ItemList } from '@versicle/core/setlistEditor';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  Chip,
  commonStyles,
  Field,
  SelectField,
  SwitchRow,
  type SheetState,
} from '../../ui';
import { KeyOptions } from '../library/KeyOptions';
import { useOpenEditor } from './useOpenEditor';

interface ItemOptionsProps {
  sheet: SheetState<string>;
  list: ItemList;
  entry: SetlistEntry;
}

export function ItemOptionsSheet(props: ItemOptionsProps): ReactElement {
  const { sheet, entry } = props;
  return (
    <BottomSheet
      title={entry.title}
      subtitle={entry.song?.author}
      isVisible={sheet.isVisible}
      onClose={sheet.close}
    >
      <ItemOptions {...props} />
    </BottomSheet>
  );
}

function ItemOptions({ sheet, list, entry }: ItemOptionsProps): ReactElement {
  const { t } = useTranslation(['setlist', 'songEditor', 'common']);
  const { moveUp, moveDown, ...options } = useItemOptions(list, entry);
  const openEditor = useOpenEditor();
  const [isChoosingKey, setIsChoosingKey] = useState(false);
  const { item } = entry;

  function selectKey(key: string): void {
    options.setKeyOverride(key);
    setIsChoosingKey(false);
  }

  function editRecord(): void {
    sheet.close();
    openEditor(item.kind, item.refId);
  }

  function removeItem(): void {
    sheet.close();
    list.removeEntry(entry);
  }

  if (isChoosingKey) {
    return (
      <KeyOptions
        value={item.keyOverride ?? ''}
        emptyLabel={options.defaultKeyLabel}
        onSelect={selectKey}
      />
    );
  }
  return (
    <>
      {options.arrangementOptions.length > 0 && (
        <Field label={t('songEditor:arrangement')}>
          <View style={commonStyles.wrap}>
            {options.arrangementOptions.map(({ id, label, isSelected, onSelect }) => (
              <Chip key={id} label={label} isSelected={isSelected} onPress={onSelect} />
            ))}
          </View>
        </Field>
      )}
      {entry.song && (
        <SelectField
          label={t('keyThisWeek')}
          value={item.keyOverride ? formatKey(item.keyOverride) : options.defaultKeyLabel}
          onPress={() => setIsChoosingKey(true)}
        />
      )}
      {options.canLoop && (
        <SwitchRow
          title={t('loop')}
          subtitle={t('loopHint')}
          value={item.loop}
          onChange={options.setLoop}
        />
      )}
      <View style={commonStyles.buttonRow}>
        {[moveUp, moveDown].map(action => (
          <Button
            key={action.id}
            label={action.label}
            icon={action === moveUp ? ArrowUp : ArrowDown}
            variant="secondary"
            isDisabled={action.isDisabled}
            style={commonStyles.fill}
            onPress={action.onSelect}
          />
        ))}
      </View>
      <View style={commonStyles.buttonRow}>
        <Button
          label={t('common:edit')}
          icon={Pencil}
          variant="secondary"
          style={commonStyles.fill}
          onPress={editRecord}
        />
        <Button
          label={t('common:remove')}
          icon={Trash}
          variant="destructive"
          style={commonStyles.fill}
          onPress={removeItem}
        />
      </View>
    </>
  );
}
