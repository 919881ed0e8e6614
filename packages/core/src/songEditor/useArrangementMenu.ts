import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Arrangement } from '../api';
import { useFeedback, type MenuAction } from '../feedback';
import { findArrangement } from '../slides';
import {
  addArrangement,
  createArrangement,
  removeArrangement,
  setDefaultArrangement,
  updateArrangement,
} from '../songs';
import type { NamePrompt } from './useNameForm';
import type { SongFormState } from './useSongForm';

export interface ArrangementMenu {
  /** The arrangement that is being edited. */
  arrangement: Arrangement;
  /** One option per arrangement, then the commands for the selected one. */
  actions: MenuAction[];
  /** The first validation error of any arrangement. */
  error: string | undefined;
}

function findArrangementError({ song, getError }: SongFormState): string | undefined {
  const errors = song.arrangements.flatMap(({ name }, index) => {
    const error =
      getError(`arrangements.${index}.sectionIds`) ?? getError(`arrangements.${index}.name`);
    return error ? `${name}: ${error}` : [];
  });
  return getError('arrangements') ?? errors[0];
}

export function useArrangementMenu(
  editor: SongFormState,
  promptForName: (prompt: NamePrompt) => void,
): ArrangementMenu {
  const { t } = useTranslation(['songEditor', 'common']);
  const { confirm } = useFeedback();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { editSong, song } = editor;
  const arrangement = findArrangement(song, selectedId);
  if (!arrangement) {
    throw new Error(`song ${song.id} has no default arrangement`);
  }
  const { id, name, sectionIds, isDefault } = arrangement;

  function createCopy(copyName: string): void {
    const copy = createArrangement({ name: copyName, sectionIds });
    editSong(current => addArrangement(current, copy));
    setSelectedId(copy.id);
  }

  function renameArrangement(newName: string): void {
    editSong(current => updateArrangement(current, id, { name: newName }));
  }

  async function deleteArrangement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteArrangementTitle', { name }),
      message: t('deleteArrangementMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      editSong(current => removeArrangement(current, id));
    }
  }

  const actions = song.arrangements.map<MenuAction>(option => ({
    id: option.id,
    label:
      option.isDefault && option.name !== t('defaultArrangementName')
        ? t('markedAsDefault', { name: option.name })
        : option.name,
    isSelected: option.id === id,
    onSelect: () => setSelectedId(option.id),
  }));
  actions.push(
    {
      id: 'add',
      label: t('newArrangement'),
      onSelect: () => promptForName({ title: t('newArrangement'), onSubmit: createCopy }),
    },
    {
      id: 'edit',
      label: t('renameArrangement'),
      onSelect: () =>
        promptForName({
          title: t('renameArrangement'),
          initialName: name,
          onSubmit: renameArrangement,
        }),
    },
  );
  if (!isDefault) {
    actions.push({
      id: 'makeDefault',
      label: t('makeDefault'),
      onSelect: () => editSong(current => setDefaultArrangement(current, id)),
    });
  }
  if (song.arrangements.length > 1) {
    actions.push({
      id: 'delete',
      label: t('deleteArrangement'),
      isDestructive: true,
      onSelect: deleteArrangement,
    });
  }
  return { arrangement, actions, error: findArrangementError(editor) };
}
