import { parseLabel } from '../sectionLabels';
import { isInlineChord } from './chords';
import { isBandDirection } from './lineKinds';

export interface LabelLine {
  label: string;
  /** 2 for "Chorus (x2)". */
  playCount: number;
  /** True for "Repeat chorus", which never has lyrics of its own. */
  isRepeat: boolean;
  /** A direction for the band, such as the one in "Chorus (quietly)". */
  remark: string;
  /** The text after the colon in "Chorus: This is my story". */
  trailingText: string;
}

const PLAY_COUNT = /[ ([]+(?:[x×] ?([1-9])|([1-9]) ?[x×])(?=[)\]:]*$)/i;
const REPEAT_PREFIX = /^(?:repeat|repetir|repete|to) (?:the )?/i;
const DECORATION = /^[[(<*#=_\s-]+|[\])>*=_:：\s-]+$/g;
// OpenLP's editor writes "---[Verse:1]---".
const NUMBER_SEPARATOR = /(?<=\p{L}):(?=\d+$)/u;
const REMARK = /^(.+?)(?: ?\(| [-–] )([^()]*)$/;
const LABEL_WITH_TEXT = /^(?:\[([^[\]]{3,25})\]:?|([^:：]{1,25})[:：]) ?(.+)$/;
// "Verse 1 - Abide with me". Two words after the dash are more often a direction or a singer's name.
const LABEL_WITH_FIRST_LINE = /^(.{1,25}?) [-–—] ([^\p{Ll}\s(]\S*(?: \S+){2,})$/u;
const MAX_LABEL_LINE_LENGTH = 60;

function parseWholeLine(line: string, usesAbbreviations: boolean): LabelLine | null {
  if (line.length > MAX_LABEL_LINE_LENGTH) {
    return null;
  }
  const countMatch = PLAY_COUNT.exec(line);
  const content = line
    .replace(PLAY_COUNT, '')
    .replace(DECORATION, '')
    .replace(NUMBER_SEPARATOR, ' ');
  const name = content.replace(REPEAT_PREFIX, '');
  const [, labelBeforeRemark, remark = ''] = REMARK.exec(name) ?? [];
  const label = labelBeforeRemark?.replace(DECORATION, '') ?? name;
  const playCount = Number(countMatch?.[1] ?? countMatch?.[2] ?? 1);
  const labelLine = { label, playCount, isRepeat: name !== content, remark, trailingText: '' };

  const isBracketed = /^\[[^[\]]+\]:?$/.test(line);
  const parsedLabel = parseLabel(label);
  if (parsedLabel === null) {
    const isCustomLabel = isBracketed && /\p{L}{3}/u.test(content) && !isInlineChord(content);
    return isCustomLabel ? { ...labelLine, label: content, isRepeat: false, remark: '' } : null;
  }
  // "C" and "[B]" are chords unless the song's other labels are abbreviated too.
  const isUnambiguous =
    !parsedLabel.isAbbreviated ||
    /^v ?\d/i.test(label) ||
    /:$|^\d+\.$/.test(line) ||
    (isBracketed && usesAbbreviations);
  return isUnambiguous ? labelLine : null;
}

function parseLabelWithText(label: string, trailingText: string): LabelLine | null {
  if (label === '' || parseLabel(label)?.isAbbreviated !== false) {
    return null;
  }
  return { label, playCount: 1, isRepeat: false, remark: '', trailingText };
}

/** Returns null when `line` is not a section label. */
export function parseLabelLine(line: string, usesAbbreviations = false): LabelLine | null {
  const [, labelBeforeDash = '', firstLine = ''] = LABEL_WITH_FIRST_LINE.exec(line) ?? [];
  const [, bracketedLabel, labelBeforeColon, trailingText = ''] = LABEL_WITH_TEXT.exec(line) ?? [];
  return (
    (isBandDirection(firstLine) ? null : parseLabelWithText(labelBeforeDash, firstLine)) ??
    parseWholeLine(line, usesAbbreviations) ??
    parseLabelWithText((bracketedLabel ?? labelBeforeColon ?? '').trim(), trailingText)
  );
}
