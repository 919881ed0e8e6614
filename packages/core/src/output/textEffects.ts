const OUTLINE_WIDTH_EM = 0.05;
const OUTLINE_COPY_COUNT = 12;

export const textShadow = { offsetEm: 0.04, blurEm: 0.16, alpha: 0.75 };

/** The offsets of the copies of a text that together form its outline. */
export const outlineOffsetsEm = Array.from({ length: OUTLINE_COPY_COUNT }, (_, copyIndex) => {
  const angle = (2 * Math.PI * copyIndex) / OUTLINE_COPY_COUNT;
  return { x: Math.cos(angle) * OUTLINE_WIDTH_EM, y: Math.sin(angle) * OUTLINE_WIDTH_EM };
});
