/** The width of a digit in the system fonts, as a share of the font size. Letters average less. */
const DIGIT_WIDTH_RATIO = 0.6;
const NARROW_CHARACTERS = /[\s.,'’:\-fijlrt]/g;

/** Returns the approximate width of the widest of texts. Layouts need it before anything is drawn. */
export function estimateMaxWidth(
  texts: readonly string[],
  fontSize: number,
): number {
  const digitCounts = texts.map(
    text => text.length - (text.match(NARROW_CHARACTERS)?.length ?? 0) / 2,
  );
  return Math.ceil(Math.max(0, ...digitCounts) * fontSize * DIGIT_WIDTH_RATIO);
}
