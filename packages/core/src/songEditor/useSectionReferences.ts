import { useTranslation } from 'react-i18next';
import type { Arrangement, Section } from '../api';
import type { MenuAction } from '../feedback';
import { moveElement, updateArrangement, type SectionType } from '../songs';
import { useSectionTypeNames, type SectionAction } from './useSectionEditor';
import type { SongFormState } from './useSongForm';

export interface SectionReference {
  /** Unique within the arrangement, although a section can be referenced several times. */
  id: string;
  label: string;
  /** The label and the position, for screen readers. */
  accessibleName: string;
  sectionType: SectionType;
  actions: MenuAction[];
}

export interface SectionReferences {
  references: SectionReference[];
  /** One action per section of the song, which appends a reference to it. */
  addActions: SectionAction[];
  moveReference: (fromIndex: number, toIndex: number) => void;
}

/** Edits the order of sections in `arrangement`. */
export function useSectionReferences(
  editor: SongFormState,
  arrangement: Arrangement,
): SectionReferences {
  const { t } = useTranslation(['songEditor', 'common']);
  const typeNames = useSectionTypeNames();
  const { sections } = editor.song;
  const { sectionIds } = arrangement;
  const getLabel = (section: Section): string => section.label.trim() || typeNames[section.type];

  function setSectionIds(nextSectionIds: string[]): void {
    editor.editSong(song =>
      updateArrangement(song, arrangement.id, { sectionIds: nextSectionIds }),
    );
  }

  function moveReference(fromIndex: number, toIndex: number): void {
    setSectionIds(moveElement(sectionIds, fromIndex, toIndex));
  }

  function buildReference(section: Section, index: number): SectionReference {
    const earlierIds = sectionIds.slice(0, index);
    const laterIds = sectionIds.slice(index + 1);
    const label = getLabel(section);
    return {
      id: `${section.id}:${earlierIds.filter(id => id === section.id).length}`,
      label,
      accessibleName: t('referenceName', { label, number: index + 1, total: sectionIds.length }),
      sectionType: section.type,
      actions: [
        {
          id: 'duplicate',
          label: t('common:duplicate'),
          onSelect: () => setSectionIds([...earlierIds, section.id, section.id, ...laterIds]),
        },
        {
          id: 'moveEarlier',
          label: t('moveEarlier'),
          isDisabled: index === 0,
          onSelect: () => moveReference(index, index - 1),
        },
        {
          id: 'moveLater',
          label: t('moveLater'),
          isDisabled: laterIds.length === 0,
          onSelect: () => moveReference(index, index + 1),
        },
        {
          id: 'delete',
          label: t('common:remove'),
          isDestructive: true,
          onSelect: () => setSectionIds([...earlierIds, ...laterIds]),
        },
      ],
    };
  }

  return {
    references: sectionIds
      .flatMap(id => sections.find(section => section.id === id) ?? [])
      .map(buildReference),
    addActions: sections.map(section => ({
      id: section.id,
      label: getLabel(section),
      sectionType: section.type,
      onSelect: () => setSectionIds([...sectionIds, section.id]),
    })),
    moveReference,
  };
}
