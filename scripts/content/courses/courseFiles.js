import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { ROOT_DIRECTORY } from '../../paths.js';

/** `name` is a path under content/courses, without its extension. */
export function readCourseFile(name) {
  return parse(readFileSync(path.join(ROOT_DIRECTORY, `content/courses/${name}.yaml`), 'utf8'));
}

/** Replaces every `{ en, ar }` object inside `value` with its text in `language`. */
export function selectLanguage(value, language) {
  return JSON.parse(JSON.stringify(value), (_, nestedValue) => {
    if (!nestedValue?.en) return nestedValue;
    if (!nestedValue[language]) throw new Error(`"${nestedValue.en}" has no "${language}" text`);
    return nestedValue[language];
  });
}
