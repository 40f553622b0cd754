title:
  en: Sukun
  ar: السكون
summary:
  en: A letter that rests
  ar: حرف بلا حركة

pages:
  - title:
      en: A letter at rest
      ar: الحرف الساكن
    text:
      en: This little hook is a sukun. The letter under it has no vowel, so join it to the sound before.
      ar: هذه العلامة الصغيرة سكون. الحرف الذي تحتها بلا حركة، فصِلْه بالحرف الذي قبله.
    sign: sukun

  - title:
      en: Sukun in words
      ar: السكون في الكلمات
    text:
      en: Land on the coloured letter. Do not add “a”, “i” or “u” after it.
      ar: قف على الحرف الملوّن، ولا تزد بعده فتحة ولا كسرة ولا ضمة.
    examples:
      - { word: '112:1:1', sign: sukun }
      - { word: '112:3:1', sign: sukun }
      - { word: '1:1:1', sign: sukun }
      - { word: '1:7:3', sign: sukun }

exercises:
  - { type: findSyllable, signs: [sukun], options: [fathah, dammah, sukun, kasrah] }
  - { type: findSign, signs: [sukun] }
  - type: quiz
    question:
      en: What does a sukun tell you?
      ar: ماذا يعني السكون؟
    answer:
      en: The letter has no vowel
      ar: الحرف بلا حركة
    distractors:
      - en: Say the letter twice
        ar: ننطق الحرف مرتين
      - en: Skip the letter
        ar: لا ننطق الحرف
    explanation:
      en: You still say the letter, joined to the sound before it.
      ar: ننطق الحرف الساكن موصولًا بما قبله.
  - { type: findSign, signs: [sukun] }
  - { type: findSign, signs: [sukun] }
