import type { ParsedSection, ParsedSong } from '../parsedSong';
import { inferSectionType, parseLabel } from '../sectionLabels';
import { isBandDirection } from './lineKinds';
import type { LabelToken, Token } from './tokens';

/** A label and the lyrics under it. A block without slides repeats an earlier section. */
interface Block extends Omit<LabelToken, 'kind'> {
  slides: string[][];
  notes: string[];
}

const NO_LABEL = { label: '', playCount: 1 };

/** Whether the author leaves a blank line between a label and its lyrics. */
function hasDetachedLabels(tokens: Token[]): boolean {
  const index = tokens.findIndex(
    token => token.kind === 'label' && ['verse', 'chorus'].includes(inferSectionType(token.label)),
  );
  return index >= 0 && tokens[index + 1]?.kind === 'blank';
}

function hasContent(tokens: Token[], labelIndex: number): boolean {
  const isOwnParagraph =
    tokens[labelIndex - 1]?.kind !== 'lyrics' && tokens[labelIndex + 1]?.kind === 'blank';
  const nextKind = tokens[labelIndex + (isOwnParagraph ? 2 : 1)]?.kind ?? 'blank';
  return nextKind !== 'blank' && nextKind !== 'label';
}

/** "[Hallelujah]" and "Sing out:" have the form of a label. If they label nothing, they are lyrics. */
function convertUnusedLabels(tokens: Token[]): Token[] {
  const usedLabels = new Set(
    tokens.flatMap((token, index) =>
      token.kind === 'label' && hasContent(tokens, index) ? token.label.toLowerCase() : [],
    ),
  );
  const usedTypes = new Set([...usedLabels].map(inferSectionType));
  return tokens.map((token, index) => {
    if (token.kind !== 'label' || token.type) {
      return token;
    }
    const type = parseLabel(token.label)?.type;
    // A section's name, such as "Final", is lyrics only as the last line of a paragraph.
    const isLabel = type
      ? usedTypes.has(type) || tokens[index - 1]?.kind !== 'lyrics'
      : usedLabels.has(token.label.toLowerCase());
    return isLabel || isBandDirection(token.label) ? token : { kind: 'lyrics', text: token.label };
  });
}

function groupBlocks(tokens: Token[]): Block[] {
  // Where verses are labelled, an unlabelled paragraph is the section's next slide.
  // Elsewhere it is a new verse.
  const labelsVerses = tokens.some(
    token =>
      token.kind === 'label' && parseLabel(token.label)?.type === 'verse' && /\D/.test(token.label),
  );
  const labelsAreDetached = hasDetachedLabels(tokens);
  const blocks: Block[] = [];
  let block: Block | null = null;
  let slide: string[] | null = null;
  let pendingNotes: string[] = [];

  function openBlock(label: Omit<LabelToken, 'kind'>): Block {
    const newBlock = { ...label, slides: [], notes: pendingNotes };
    pendingNotes = [];
    blocks.push(newBlock);
    return newBlock;
  }

  function continuesAfterBlank({ label, slides }: Block): boolean {
    if (slides.length > 0) {
      return labelsVerses && label !== '';
    }
    return labelsAreDetached && inferSectionType(label) !== 'intro';
  }

  for (const token of tokens) {
    switch (token.kind) {
      case 'label':
        block = openBlock(token);
        slide = null;
        break;
      case 'lyrics':
        block ??= openBlock(NO_LABEL);
        if (slide === null) {
          slide = [];
          block.slides.push(slide);
        }
        slide.push(token.text);
        break;
      case 'note':
        (block?.notes ?? pendingNotes).push(token.text);
        break;
      case 'blank':
        if (block && !continuesAfterBlank(block)) {
          block = null;
        }
        slide = null;
        break;
      case 'slideBreak':
        slide = null;
        break;
      case 'sectionEnd':
        block = null;
        slide = null;
        break;
    }
  }
  return blocks;
}

/** A repeat of "Chorus" finds the latest chorus; a repeat of "Chorus 2" finds only that one. */
function listLookupKeys({ label, type }: Block): string[] {
  const parsedLabel = parseLabel(label);
  if (parsedLabel === null) {
    return [label.toLowerCase(), type ?? ''].filter(Boolean);
  }
  return [parsedLabel.type + parsedLabel.number.toLowerCase(), parsedLabel.type];
}

/** Builds the sections, and an arrangement when the text repeats a section. */
export function assembleSections(tokens: Token[]): Pick<ParsedSong, 'sections' | 'arrangements'> {
  const sections: ParsedSection[] = [];
  const sectionIds: string[] = [];
  const idsByLookupKey = new Map<string, string>();

  for (const block of groupBlocks(convertUnusedLabels(tokens))) {
    const lookupKeys = listLookupKeys(block);
    let id = idsByLookupKey.get(lookupKeys[0] ?? '');
    if (block.slides.length > 0) {
      id = String(sections.length);
      const slides = block.slides.map(lines => lines.join('\n'));
      sections.push({ id, label: block.label, type: block.type, slides, notes: block.notes });
      for (const key of lookupKeys) {
        idsByLookupKey.set(key, id);
      }
    }
    if (id !== undefined) {
      sectionIds.push(...Array<string>(block.playCount).fill(id));
    }
  }
  const hasRepeats = sectionIds.length > sections.length;
  return { sections, arrangements: hasRepeats ? [{ name: '', sectionIds }] : [] };
}
