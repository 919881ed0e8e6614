import type { Section } from '../api';
import { createId } from '../records/createId';

export type SectionType = Section['type'];
export type SectionTypeNames = Record<SectionType, string>;

export const sectionTypes = [
  'verse',
  'chorus',
  'bridge',
  'preChorus',
  'tag',
  'intro',
  'outro',
  'other',
] as const satisfies readonly SectionType[];

export const englishSectionTypeNames: SectionTypeNames = {
  verse: 'Verse',
  chorus: 'Chorus',
  bridge: 'Bridge',
  preChorus: 'Pre-Chorus',
  tag: 'Tag',
  intro: 'Intro',
  outro: 'Outro',
  other: 'Other',
};

export function createSection(fields: Partial<Section> = {}): Section {
  return {
    id: createId(),
    type: 'verse',
    label: '',
    text: '',
    notes: '',
    autoAdvanceSec: null,
    ...fields,
  };
}

/** Reports whether the label is empty or is the name of the section's type and an optional number. */
export function hasAutomaticLabel(section: Section, typeNames: SectionTypeNames): boolean {
  const name = section.label.trim().replace(/ \d+$/, '');
  return ['', typeNames[section.type], englishSectionTypeNames[section.type]].includes(name);
}

/**
 * Rewrites automatic labels in section order and keeps custom ones. Verses always get a number;
 * another type gets one only if the song has several sections of that type.
 */
export function numberSections(
  sections: Section[],
  typeNames: SectionTypeNames = englishSectionTypeNames,
): Section[] {
  const automaticSections = sections.filter(section => hasAutomaticLabel(section, typeNames));
  return sections.map(section => {
    const sameType = automaticSections.filter(other => other.type === section.type);
    const index = sameType.indexOf(section);
    if (index === -1) {
      return section;
    }
    const name = typeNames[section.type];
    const isNumbered = section.type === 'verse' || sameType.length > 1;
    return { ...section, label: isNumbered ? `${name} ${index + 1}` : name };
  });
}

/** Labels each section whose label is empty with the name of its type. */
export function fillEmptyLabels(sections: Section[], typeNames: SectionTypeNames): Section[] {
  return sections.map(section => ({ ...section, label: section.label || typeNames[section.type] }));
}
