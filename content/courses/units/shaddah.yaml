title:
  en: Shaddah
  ar: الشدّة
summary:
  en: One letter, said twice
  ar: حرف واحد يُنطق مرتين

pages:
  - title:
      en: Press and let go
      ar: اضغط ثم انطلق
    text:
      en: 'The mark like a tiny “w” is a shaddah. Say the letter twice: first rest on it, then say it with its vowel.'
      ar: 'العلامة التي تشبه أسنان السين شدّة. الحرف المشدد حرفان: الأول ساكن والثاني متحرك.'
    sign: shaddah

  - title:
      en: Shaddah in words
      ar: الشدّة في الكلمات
    text:
      en: Press on the coloured letter. If it is a nun or a mim, hum it through your nose.
      ar: اضغط على الحرف الملوّن، وإن كان نونًا أو ميمًا فأخرج معه غنة من أنفك.
    examples:
      - { word: '1:2:3', sign: shaddah }
      - { word: '111:1:1', sign: shaddah }
      - { word: '1:5:1', sign: shaddah }
      - { word: '108:3:1', sign: shaddah }

exercises:
  - { type: findSyllable, signs: [shaddah], options: [fathah, shaddah, sukun, dammatan] }
  - { type: findSign, signs: [shaddah] }
  - type: quiz
    question:
      en: What does a shaddah tell you?
      ar: ماذا تعني الشدّة؟
    answer:
      en: Say the letter twice
      ar: ننطق الحرف مرتين
    distractors:
      - en: Stretch the vowel
        ar: نمدّ الحركة
      - en: Skip the letter
        ar: لا ننطق الحرف
    explanation:
      en: First rest on the letter, then say it with its vowel.
      ar: ننطقه ساكنًا أولًا ثم متحركًا.
  - { type: findSign, signs: [shaddah] }
  - { type: findSign, signs: [sukun] }
