// Follows the table in docs/content.md. Each key names its title under `credits.items`.
export const CREDIT_GROUPS = {
  text: {
    uthmani: ['King Fahd Glorious Quran Printing Complex', '@ghoran/text (MIT)'],
    indopak: ['DigitalKhatt (MIT, OFL-1.1)'],
    search: ['Tanzil', 'tanzil.net'],
    surahNames: ['quran-json (CC BY 4.0)'],
    divisions: ['Quran.com', 'quran-meta (MIT)'],
  },
  meaning: {
    translations: [
      'Saheeh International',
      'Fateh Muhammad Jalandhry',
      'Kementerian Agama Republik Indonesia',
      'Muhammad Hamidullah',
      'Tanzil',
      '@ghoran/translation (MIT)',
    ],
    wordMeanings: [
      'Quran.com',
      'Quranic Universal Library',
      '@kmaslesa (ISC)',
      'IsmailHosenIsmailJames/quran_backend',
    ],
    tafsir: [
      'Al-Muyassar',
      'Al-Jalalayn',
      'Al-Muntakhab',
      'Al-Mukhtasar',
      'Ibn Kathir',
      "Ma'arif al-Qur'an",
      'Tazkirul Quran',
      "As-Sa'di",
      'Bayan ul Quran',
      'Tanzil',
      'Quranic Universal Library',
      'IsmailHosenIsmailJames/quran_backend',
    ],
  },
  audio: {
    recitations: [
      'Mishary Alafasy',
      'Maher al-Muaiqly',
      'Mohammed Siddiq al-Minshawi',
      'Saad al-Ghamdi',
      'mp3quran.net',
      'Fahadin/quran',
      'MohammedBadreldeen23/qurqn',
    ],
    wordAudio: ['Quran.com', 'bilalaisi-wq/memorization-app'],
    timings: ['Quranic Universal Audio (Apache-2.0)'],
  },
  other: {
    tajweed: ['quran-ws/quran-tajweed (CC BY 4.0)'],
    cities: ['city-timezones (MIT)'],
    prayerTimes: ['Adhan (MIT)'],
  },
};
