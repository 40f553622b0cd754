// First-strong isolates keep a Latin name from reordering the Arabic text around it.
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

/** Joins the truthy `details` into one line, such as "Maryam · Tajweed · 30 min". */
export function joinDetails(details) {
  return details
    .filter(Boolean)
    .map((detail) => ISOLATE_START + detail + ISOLATE_END)
    .join(' · ');
}
