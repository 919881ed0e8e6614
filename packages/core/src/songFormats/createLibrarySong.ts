import type { Song } from '../api';
import {
  createArrangement,
  createSection,
  createSong,
  numberSections,
  type SectionTypeNames,
} from '../songs';
import type { ImportedSection, ImportedSong } from './normalizeSong';
import { parseLabel, removePartLetter } from './sectionLabels';

/** Values for what a file leaves out, in the user's language. */
export interface SongDefaults {
  typeNames: SectionTypeNames;
  arrangementName: string;
  language: string;
}

/** Expands a code such as "v1", and gives "VERSE1" and "verse 1" one spelling. */
function formatLabel({ label, type }: ImportedSection, typeNames: SectionTypeNames): string {
  const parsedLabel = parseLabel(removePartLetter(label));
  if (parsedLabel === null) {
    return label;
  }
  if (parsedLabel.isAbbreviated) {
    return `${typeNames[type]} ${parsedLabel.number}`.trim();
  }
  return label
    .toLowerCase()
    .replace(/(?:^|[ -])\p{Ll}| [ivx]+$/gu, letters => letters.toUpperCase())
    .replace(/(\p{Ll})(\d)/u, '$1 $2');
}

/** Converts `imported` to an unsaved song with new ids. */
export function createLibrarySong(imported: ImportedSong, defaults: SongDefaults): Song {
  const labelledSections = imported.sections.map(section => {
    const { id, ...fields } = section;
    return createSection({ ...fields, label: formatLabel(section, defaults.typeNames) });
  });
  // Only empty labels are numbered: a hymn that omits verse 2 keeps "Verse 3".
  const sections = numberSections(labelledSections, defaults.typeNames).map((section, index) => ({
    ...section,
    label: labelledSections[index]?.label || section.label,
  }));

  const importedIds = imported.sections.map(section => section.id);
  const arrangements =
    imported.arrangements.length > 0
      ? imported.arrangements
      : [{ name: '', sectionIds: importedIds, isDefault: true }];
  return createSong({
    ...imported,
    language: imported.language || defaults.language,
    sections,
    arrangements: arrangements.map(({ name, sectionIds, isDefault }) =>
      createArrangement({
        name: name || defaults.arrangementName,
        sectionIds: sectionIds.flatMap(id => sections[importedIds.indexOf(id)]?.id ?? []),
        isDefault,
      }),
    ),
  });
}
