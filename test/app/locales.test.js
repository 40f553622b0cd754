import { readdirSync, readFileSync } from 'node:fs';
import { APP_LANGUAGE_CODES } from '@rehal/domain/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{(\w+)/g;

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(directory) {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return new Map(
    fileNames.flatMap((fileName) =>
      flattenMessages(JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')), `${fileName}:`),
    ),
  );
}

// A plural form may spell its number out, so `count` is optional.
function listPlaceholders(message = '') {
  const names = [...message.matchAll(PLACEHOLDER_PATTERN)].map((match) => match[1]);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

function listExpectedKeys(englishMessages, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishMessages.keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  return [...new Set(keys)].sort();
}

describe.each(['src/i18n/locales', 'server/locales'])('%s', (directory) => {
  const englishMessages = readMessages(`${directory}/en`);

  test.each(APP_LANGUAGE_CODES)("%s has English's keys, in its own plural forms", (language) => {
    const keys = [...readMessages(`${directory}/${language}`).keys()].sort();
    expect(keys).toEqual(listExpectedKeys(englishMessages, language));
  });

  test.each(APP_LANGUAGE_CODES)("%s has English's placeholders", (language) => {
    const mismatches = [...readMessages(`${directory}/${language}`)].filter(([key, message]) => {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
      return listPlaceholders(message) !== listPlaceholders(englishMessage);
    });
    expect(mismatches).toEqual([]);
  });
});
