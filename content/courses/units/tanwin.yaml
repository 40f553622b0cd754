title:
  en: Tanwin
  ar: التنوين
summary:
  en: Double vowels that end in “n”
  ar: حركتان تُنطقان بنون ساكنة

pages:
  - title:
      en: Two fathahs say “an”
      ar: تنوين الفتح
    text:
      en: A doubled vowel is called tanwin. It adds an “n” to the end of a word. Two fathahs usually bring a quiet alif with them.
      ar: التنوين حركتان في آخر الكلمة نسمع معهما نونًا ساكنة. وتأتي مع الفتحتين غالبًا ألف لا ننطقها في الوصل.
    sign: fathatan

  - title:
      en: Two kasrahs say “in”
      ar: تنوين الكسر
    text:
      en: Two little lines under a letter say “in”.
      ar: الكسرتان تحت الحرف تُنطقان كسرة بعدها نون ساكنة.
    sign: kasratan

  - title:
      en: Two dammahs say “un”
      ar: تنوين الضم
    text:
      en: Two little curls above a letter say “un”.
      ar: الضمتان فوق الحرف تُنطقان ضمة بعدها نون ساكنة.
    sign: dammatan

  - title:
      en: Tanwin in words
      ar: التنوين في الكلمات
    text:
      en: The two marks can sit neatly together, or one a step ahead of the other. Both are tanwin.
      ar: قد تُكتب الحركتان متراكبتين أو متتابعتين، وكلاهما تنوين.
    examples:
      - { word: '112:4:4', sign: fathatan }
      - { word: '113:5:3', sign: kasratan }
      - { word: '111:5:3', sign: dammatan }

exercises:
  - { type: findSyllable, signs: [fathatan], options: [fathah, fathatan, kasratan, dammatan] }
  - { type: findSyllable, signs: [kasratan], options: [kasrah, fathatan, kasratan, dammatan] }
  - { type: findSyllable, signs: [dammatan], options: [dammah, fathatan, kasratan, dammatan] }
  - { type: findSign, signs: [fathatan] }
  - { type: findSign, signs: [kasratan, dammatan] }
