import type { Section, Song } from '../api';
import { repairArrangements } from './createSong';
import { moveElement } from './moveElement';
import {
  englishSectionTypeNames,
  hasAutomaticLabel,
  numberSections,
  type SectionType,
  type SectionTypeNames,
} from './sections';

/** Appends `section` to the song and to its default arrangement, so that it is never invisible. */
export function addSection(song: Song, section: Section, typeNames?: SectionTypeNames): Song {
  return {
    ...song,
    sections: numberSections([...song.sections, section], typeNames),
    arrangements: repairArrangements(song).arrangements.map(arrangement =>
      arrangement.isDefault
        ? { ...arrangement, sectionIds: [...arrangement.sectionIds, section.id] }
        : arrangement,
    ),
  };
}

export function removeSection(song: Song, sectionId: string, typeNames?: SectionTypeNames): Song {
  const sections = song.sections.filter(section => section.id !== sectionId);
  return repairArrangements({ ...song, sections: numberSections(sections, typeNames) });
}

export function updateSection(song: Song, sectionId: string, fields: Partial<Section>): Song {
  return {
    ...song,
    sections: song.sections.map(section =>
      section.id === sectionId ? { ...section, ...fields } : section,
    ),
  };
}

export function changeSectionType(
  song: Song,
  sectionId: string,
  type: SectionType,
  typeNames: SectionTypeNames = englishSectionTypeNames,
): Song {
  const sections = song.sections.map(section =>
    section.id === sectionId
      ? { ...section, type, label: hasAutomaticLabel(section, typeNames) ? '' : section.label }
      : section,
  );
  return { ...song, sections: numberSections(sections, typeNames) };
}

/** Reorders the sections. A default arrangement that lists them in stored order follows. */
export function moveSection(
  song: Song,
  fromIndex: number,
  toIndex: number,
  typeNames?: SectionTypeNames,
): Song {
  const sections = numberSections(moveElement(song.sections, fromIndex, toIndex), typeNames);
  const previousOrder = song.sections.map(section => section.id).join();
  return {
    ...song,
    sections,
    arrangements: song.arrangements.map(arrangement =>
      arrangement.isDefault && arrangement.sectionIds.join() === previousOrder
        ? { ...arrangement, sectionIds: sections.map(section => section.id) }
        : arrangement,
    ),
  };
}
