/** Returns the width of `text` in em. */
export type WidthMeasurer = (text: string) => number;

// These patterns list ranges because Chromium 53 has no Unicode property escapes.
const IDEOGRAPH = '\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff';
const CLOSING_PUNCTUATION = '、。，．！？；：）」』》ー,.!?;:)';
const COMBINING_MARK =
  '\\u0300-\\u036f\\u0e31\\u0e33-\\u0e3a\\u0e47-\\u0e4e\\u0eb1\\u0eb3-\\u0ebc\\u0ec8-\\u0ecd' +
  '\\u102b-\\u103e\\u17b6-\\u17d3\\ufe0f';
const WORD_PATTERN = new RegExp(
  `(?:[${IDEOGRAPH}][${CLOSING_PUNCTUATION}]*|[^ \\u200b\\u3000${IDEOGRAPH}]+)[ \\u200b\\u3000]*`,
  'g',
);
const CHARACTER_PATTERN = new RegExp(
  `(?:[\\ud800-\\udbff][\\udc00-\\udfff]|[\\s\\S])[${COMBINING_MARK}]*`,
  'g',
);
const CLAUSE_PATTERN = /.+?(?:[、。，！？；：]+|[,.!?;:] |$)/g;
/** A break at punctuation must leave every row at least this fraction of the available width. */
const MIN_CLAUSE_ROW_RATIO = 0.4;
const BALANCE_STEP_RATIO = 0.05;

interface Segment {
  text: string;
  /** The width with trailing spaces. */
  advance: number;
  /** The width at the end of a row, where trailing spaces are dropped. */
  width: number;
}

/** Splits at spaces and between ideographs. Each word keeps its trailing spaces. */
export function splitWords(line: string): string[] {
  return line.match(WORD_PATTERN) ?? [];
}

function measureSegment(text: string, measureWidth: WidthMeasurer): Segment {
  return { text, advance: measureWidth(text), width: measureWidth(text.trim()) };
}

function splitSegments(line: string, maxWidth: number, measureWidth: WidthMeasurer): Segment[] {
  return splitWords(line)
    .flatMap(word =>
      measureWidth(word.trim()) > maxWidth ? (word.match(CHARACTER_PATTERN) ?? []) : [word],
    )
    .map(text => measureSegment(text, measureWidth));
}

function fillRows(segments: Segment[], maxWidth: number): string[] {
  const rows: string[] = [];
  let row = '';
  let rowWidth = 0;
  for (const segment of segments) {
    if (row !== '' && segment.width > 0 && rowWidth + segment.width > maxWidth) {
      rows.push(row.trim());
      row = '';
      rowWidth = 0;
    }
    row += segment.text;
    rowWidth += segment.advance;
  }
  return [...rows, row.trim()];
}

/** Breaks `line` into the fewest rows of at most `maxWidth` em, filling each in turn. */
export function wrapLine(line: string, maxWidth: number, measureWidth: WidthMeasurer): string[] {
  if (measureWidth(line) <= maxWidth) {
    return [line];
  }
  return fillRows(splitSegments(line, maxWidth, measureWidth), maxWidth);
}

/** Like wrapLine, but it breaks at punctuation if it can, or else into rows of similar width. */
export function wrapLineBalanced(
  line: string,
  maxWidth: number,
  measureWidth: WidthMeasurer,
): string[] {
  const rows = wrapLine(line, maxWidth, measureWidth);
  if (rows.length === 1) {
    return rows;
  }
  const clauses = (line.match(CLAUSE_PATTERN) ?? []).map(text =>
    measureSegment(text, measureWidth),
  );
  const clauseRows = fillRows(clauses, maxWidth);
  const rowRatios = clauseRows.map(row => measureWidth(row) / maxWidth);
  if (
    clauseRows.length === rows.length &&
    rowRatios.every(ratio => ratio >= MIN_CLAUSE_ROW_RATIO && ratio <= 1)
  ) {
    return clauseRows;
  }
  const segments = splitSegments(line, maxWidth, measureWidth);
  const step = maxWidth * BALANCE_STEP_RATIO;
  for (let width = measureWidth(line) / rows.length; width < maxWidth; width += step) {
    const balancedRows = fillRows(segments, width);
    if (balancedRows.length === rows.length) {
      return balancedRows;
    }
  }
  return rows;
}
