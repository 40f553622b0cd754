// First-strong isolates keep a Latin name from reordering the Arabic text around it.
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

export function isolateText(text) {
  return ISOLATE_START + text + ISOLATE_END;
}

/** Joins the truthy `labels` into one line, such as "Tajweed · 30 min". */
export function joinLabels(labels) {
  return labels.filter(Boolean).join(' · ');
}

/** Like `joinLabels`, for `details` that may differ in direction, such as a name and a date. */
export function joinDetails(details) {
  return joinLabels(details.filter(Boolean).map(isolateText));
}
