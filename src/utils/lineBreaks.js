const ZERO_WIDTH_SPACE = '\u200b';

/** Lets an email address or a path wrap before "@", "." and "/" instead of inside a word. */
export function addLineBreakOpportunities(text) {
  return text.replace(/\b[@./](?=[a-z])/gi, `${ZERO_WIDTH_SPACE}$&`);
}
