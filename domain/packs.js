// A pack is one SQLite file that the app downloads: a language's translation, or a tafsir work.

export function getLanguagePackId(language) {
  return `language-${language}`;
}

export function getTafsirPackId(workId) {
  return `tafsir-${workId}`;
}
