/** The limits that the server enforces on songs and text slides. */
export const songLimits = {
  byteCount: 100_000,
  sectionCount: 200,
  arrangementCount: 50,
  arrangementLength: 400,
  titleLength: 200,
  authorLength: 300,
  copyrightLength: 500,
  ccliNumberLength: 12,
  labelLength: 60,
  notesLength: 2000,
  textSlideLength: 20_000,
  minAutoAdvanceSec: 1,
  maxAutoAdvanceSec: 600,
} as const;
