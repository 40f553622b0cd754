title:
  en: Short vowels
  ar: الحركات
summary:
  en: Fathah, kasrah and dammah
  ar: الفتحة والكسرة والضمة

pages:
  - title:
      en: Fathah says “a”
      ar: الفتحة
    text:
      en: A little line above a letter is a fathah. Open your mouth and say a short “a”.
      ar: الخط الصغير فوق الحرف فتحة. افتح فمك وانطق الحرف دون إطالة.
    sign: fathah

  - title:
      en: Kasrah says “i”
      ar: الكسرة
    text:
      en: A little line under a letter is a kasrah. Smile and say a short “i”.
      ar: الخط الصغير تحت الحرف كسرة. اخفض فكّك وانطق الحرف دون إطالة.
    sign: kasrah

  - title:
      en: Dammah says “u”
      ar: الضمة
    text:
      en: A little curl above a letter is a dammah. Make your lips round and say a short “u”.
      ar: الواو الصغيرة فوق الحرف ضمة. ضُمّ شفتيك وانطق الحرف دون إطالة.
    sign: dammah

  - title:
      en: Read a whole word
      ar: اقرأ كلمة كاملة
    text:
      en: Say one letter at a time. Then say them together, and listen to check.
      ar: انطق الحروف واحدًا واحدًا، ثم اجمعها، واستمع لتتأكد.
    examples:
      - { word: '112:1:2', sign: dammah }
      - { word: '114:6:1', sign: kasrah }
      - { word: '114:2:1', sign: fathah }
      - { word: '109:6:3', sign: kasrah }

exercises:
  - { type: findSyllable, signs: [fathah], options: [fathah, kasrah, dammah] }
  - { type: findSyllable, signs: [dammah], options: [fathah, kasrah, dammah] }
  - { type: findSyllable, signs: [kasrah], options: [fathah, kasrah, dammah] }
  - { type: findSign, signs: [dammah] }
  - { type: findSign, signs: [kasrah] }
