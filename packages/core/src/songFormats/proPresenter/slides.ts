import { normalizeLine, normalizeSlideText } from '../lines';
import type { ParsedArrangement, ParsedSection, ParsedSong } from '../parsedSong';
import { parseLabel } from '../sectionLabels';

export interface TextBox {
  text: string;
  /** Distance from the top of the slide. Storage order need not be visual order. */
  top: number;
}

export interface PresentationSlide {
  label: string;
  notes: string;
  textBoxes: TextBox[];
}

export interface SlideGroup {
  id: string;
  name: string;
  slides: PresentationSlide[];
}

const PLACEHOLDER_TEXT = /^double-click to edit$/i;

function joinTextBoxes(textBoxes: TextBox[]): string {
  const texts = [...textBoxes]
    .sort((first, second) => first.top - second.top)
    .map(textBox => normalizeSlideText(textBox.text))
    .filter(text => text !== '' && !PLACEHOLDER_TEXT.test(text));
  // Templates repeat the lyrics in a second box, for a shadow or for another screen.
  return [...new Set(texts)].join('\n');
}

/** Files that began in version 4 keep section names in slide labels instead of group names. */
function buildSections(group: SlideGroup): ParsedSection[] {
  const usesSlideLabels =
    !parseLabel(normalizeLine(group.name)) &&
    group.slides.some(slide => parseLabel(normalizeLine(slide.label)));

  const sections: ParsedSection[] = [];
  for (const slide of group.slides) {
    const text = joinTextBoxes(slide.textBoxes);
    if (text === '') {
      continue;
    }
    const label = normalizeLine(usesSlideLabels ? slide.label : group.name);
    const lastSection = sections.at(-1);
    if (lastSection?.label === label) {
      lastSection.slides.push(text);
      lastSection.notes?.push(slide.notes);
    } else {
      const id = `${group.id}/${sections.length}`;
      sections.push({ id, label, slides: [text], notes: [slide.notes] });
    }
  }
  return sections;
}

/** Converts groups to sections. `groupArrangements` hold group ids in their `sectionIds`. */
export function convertGroups(
  groups: SlideGroup[],
  groupArrangements: ParsedArrangement[],
): Pick<ParsedSong, 'sections' | 'arrangements'> {
  const groupSections = groups.map(buildSections);
  const sectionsByGroupId = new Map(groups.map((group, index) => [group.id, groupSections[index]]));
  return {
    sections: groupSections.flat(),
    arrangements: groupArrangements.map(arrangement => ({
      ...arrangement,
      sectionIds: arrangement.sectionIds
        .flatMap(groupId => sectionsByGroupId.get(groupId) ?? [])
        .map(section => section.id),
    })),
  };
}
