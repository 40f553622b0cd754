title:
  en: Standing vowels
  ar: الحروف الصغيرة
summary:
  en: Tiny letters that stretch the sound
  ar: حروف صغيرة تمدّ الصوت

pages:
  - title:
      en: The small alif
      ar: الألف الصغيرة
    text:
      en: 'A tiny standing line is a small alif. It makes “a” twice as long: “aa”.'
      ar: الخط الصغير القائم ألف صغيرة، تمدّ الفتحة بمقدار حركتين.
    sign: smallAlif

  - title:
      en: Small alif in words
      ar: الألف الصغيرة في الكلمات
    text:
      en: Stretch the coloured part while you count one, two.
      ar: 'مُدّ الجزء الملوّن وأنت تعدّ: واحد، اثنان.'
    examples:
      - { word: '1:4:1', sign: smallAlif }
      - { word: '114:3:1', sign: smallAlif }
      - { word: '1:7:1', sign: smallAlif }

  - title:
      en: The small waw and ya
      ar: الواو والياء الصغيرتان
    text:
      en: A tiny waw makes “uu” and a tiny ya makes “ii”. You will often find them just after the letter ha.
      ar: الواو الصغيرة تمدّ الضمة، والياء الصغيرة تمدّ الكسرة، وتجدهما كثيرًا بعد الهاء.
    examples:
      - { word: '111:2:4', to: '111:2:5', sign: smallWaw }
      - { word: '110:3:5', to: '110:3:6', sign: smallWaw }
      - { word: '100:4:2', to: '100:4:3', sign: smallYa }

exercises:
  - { type: findSyllable, signs: [smallAlif], options: [fathah, kasrah, smallAlif, dammah] }
  - { type: findSign, signs: [smallAlif] }
  - { type: findSign, signs: [smallWaw] }
  - { type: findSign, signs: [smallYa] }
  - type: quiz
    question:
      en: How long is a small alif?
      ar: كم نمدّ الألف الصغيرة؟
    answer:
      en: Two counts
      ar: حركتين
    distractors:
      - en: One count
        ar: حركة واحدة
      - en: It is silent
        ar: لا ننطقها
    explanation:
      en: A small alif sounds just like a big one.
      ar: الألف الصغيرة تُنطق مثل الألف الكبيرة تمامًا.
