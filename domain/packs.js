// A pack is one SQLite file that the app downloads: a language's translation, or a tafsir work.

// `name` is the edition's name at Tanzil. Arabic has a short tafsir in the translation's position.
export const TRANSLATION_EDITIONS = {
  en: { name: 'sahih', title: 'Saheeh International' },
  ar: { name: 'muyassar', title: 'التفسير الميسر' },
  ur: { name: 'jalandhry', title: 'فتح محمد جالندھری' },
  id: { name: 'indonesian', title: 'Kementerian Agama' },
  fr: { name: 'hamidullah', title: 'Muhammad Hamidullah' },
};

export function getLanguagePackId(language) {
  return `language-${language}`;
}

export function getTafsirPackId(workId) {
  return `tafsir-${workId}`;
}
