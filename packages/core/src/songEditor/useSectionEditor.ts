import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Section } from '../api';
import { useFeedback, type MenuAction } from '../feedback';
import { splitSlides } from '../slides';
import {
  addSection,
  changeSectionType,
  createSection,
  moveSection,
  removeSection,
  sectionTypes,
  updateSection,
  type SectionType,
  type SectionTypeNames,
} from '../songs';
import { bindSeconds, type TextBinding } from './textBinding';
import type { SongFormState } from './useSongForm';

export function useSectionTypeNames(): SectionTypeNames {
  return useTranslation('songEditor').t('sectionTypes', { returnObjects: true });
}

/** An action that is shown in the colour of a section type. */
export interface SectionAction extends MenuAction {
  sectionType: SectionType;
}

export interface SectionEditor {
  /** The section's label, or the name of its type while the label is blank. */
  name: string;
  slideCount: number;
  text: TextBinding;
  label: TextBinding;
  notes: TextBinding;
  autoAdvance: TextBinding;
  /** Whether the label, notes and auto-advance fields are shown. */
  areOptionsVisible: boolean;
  typeOptions: MenuAction[];
  actions: MenuAction[];
}

export function useSectionEditor(
  editor: SongFormState,
  section: Section,
  index: number,
): SectionEditor {
  const { t } = useTranslation(['songEditor', 'common']);
  const { confirm } = useFeedback();
  const typeNames = useSectionTypeNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const { editSong, song } = editor;
  const name = section.label.trim() || typeNames[section.type];

  const getError = (field: keyof Section): string | undefined =>
    editor.getError(`sections.${index}.${field}`);
  const moveTo = (toIndex: number): void =>
    editSong(current => moveSection(current, index, toIndex, typeNames));

  function updateFields(fields: Partial<Section>): void {
    // Clearing the last option must not hide the field that has the focus.
    if (fields.text === undefined) {
      setIsExpanded(true);
    }
    editSong(current => updateSection(current, section.id, fields));
  }

  function bindText(field: 'text' | 'label' | 'notes'): TextBinding {
    return {
      value: section[field],
      error: getError(field),
      onChangeText: text => updateFields({ [field]: text }),
    };
  }

  async function deleteSection(): Promise<void> {
    const isConfirmed =
      section.text.trim() === '' ||
      (await confirm({
        title: t('deleteSectionTitle', { label: name }),
        message: t('deleteSectionMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editSong(current => removeSection(current, section.id, typeNames));
    }
  }

  return {
    name,
    slideCount: splitSlides(section.text).length,
    text: bindText('text'),
    label: bindText('label'),
    notes: bindText('notes'),
    autoAdvance: bindSeconds(
      section.autoAdvanceSec,
      autoAdvanceSec => updateFields({ autoAdvanceSec }),
      getError('autoAdvanceSec'),
    ),
    areOptionsVisible:
      isExpanded ||
      section.notes !== '' ||
      section.autoAdvanceSec !== null ||
      getError('label') !== undefined,
    typeOptions: sectionTypes.map(type => ({
      id: type,
      label: typeNames[type],
      isSelected: type === section.type,
      onSelect: () => editSong(current => changeSectionType(current, section.id, type, typeNames)),
    })),
    actions: [
      { id: 'options', label: t('showSectionOptions'), onSelect: () => setIsExpanded(true) },
      {
        id: 'moveUp',
        label: t('moveUp'),
        isDisabled: index === 0,
        onSelect: () => moveTo(index - 1),
      },
      {
        id: 'moveDown',
        label: t('moveDown'),
        isDisabled: index === song.sections.length - 1,
        onSelect: () => moveTo(index + 1),
      },
      { id: 'delete', label: t('deleteSection'), isDestructive: true, onSelect: deleteSection },
    ],
  };
}

/** Returns one action per section type, and the id of the section added last, which takes the focus. */
export function useAddSection(editor: SongFormState): {
  addActions: SectionAction[];
  addedSectionId: string | null;
} {
  const typeNames = useSectionTypeNames();
  const [addedSectionId, setAddedSectionId] = useState<string | null>(null);
  const addActions = sectionTypes.map<SectionAction>(type => ({
    id: type,
    sectionType: type,
    label: typeNames[type],
    onSelect() {
      const section = createSection({ type });
      setAddedSectionId(section.id);
      editor.editSong(song => addSection(song, section, typeNames));
    },
  }));
  return { addActions, addedSectionId };
}
