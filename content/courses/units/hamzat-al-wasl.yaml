title:
  en: Hamzat al-wasl
  ar: همزة الوصل
summary:
  en: The joining hamzah and silent letters
  ar: همزة الوصل وما يُكتب ولا يُنطق

pages:
  - title:
      en: A hamzah for starting
      ar: همزة للابتداء
    text:
      en: 'Arabic cannot start on a letter with no vowel, so such words begin with a helper: an alif with a small loop. When you read on from the word before, skip it, and shorten any long vowel just before it.'
      ar: لا يُبدأ بساكن، فيُتوصَّل إليه بهمزة الوصل، وعلامتها صاد صغيرة فوق الألف. وتسقط في الوصل، ويسقط معها حرف المد الذي قبلها.
    examples:
      - { word: '1:2:4', from: '1:2:3', rule: hamzat_wasl }
      - { word: '108:2:3', rule: hamzat_wasl }
      - { word: '113:4:4', to: '113:4:5', rule: silent_letter }

  - title:
      en: Which vowel to start with
      ar: حركة الابتداء
    text:
      en: Start “al” with “a”. Start a verb with “u” if its third letter has a dammah of its own, and otherwise with “i”. Start any other noun with “i”.
      ar: تُفتح في «ال» التعريف. وتُضم في الفعل إذا كان ثالثه مضمومًا ضمًّا أصليًّا، وإلا كُسرت. وتُكسر في بقية الأسماء.
    examples:
      - { word: '1:2:1', rule: hamzat_wasl }
      - { word: '1:6:1', rule: hamzat_wasl }
      - { word: '96:1:1', rule: hamzat_wasl }
      - { word: '50:34:1', rule: hamzat_wasl }

  - title:
      en: Written but not read
      ar: ما يُكتب ولا يُنطق
    text:
      en: A round circle marks a letter that is never read. An upright oval marks an alif that is read only when you stop on it.
      ar: الصفر المستدير علامة حرف لا يُنطق وصلًا ولا وقفًا، والصفر المستطيل علامة ألف تثبت وقفًا فقط.
    examples:
      - { word: '106:3:1', rule: silent_letter }
      - { word: '109:4:2', to: '109:4:3', rule: silent_letter }
      - { word: '98:5:13', rule: silent_letter }

exercises:
  - { type: findRule, rules: [hamzat_wasl] }
  - type: quiz
    question:
      en: Which vowel starts a word that begins with “al”?
      ar: بأي حركة يُبدأ بهمزة «ال» التعريف؟
    answer:
      en: Fathah
      ar: بالفتحة
    distractors:
      - en: Kasrah
        ar: بالكسرة
      - en: Dammah
        ar: بالضمة
    explanation:
      en: The hamzah of “al” always starts with “a”.
      ar: همزة «ال» مفتوحة دائمًا عند الابتداء.
  - type: quiz
    question:
      en: The third letter of a verb has a fathah. Which vowel do you start with?
      ar: ثالث الفعل مفتوح، فبأي حركة تبدأ؟
    answer:
      en: Kasrah
      ar: بالكسرة
    distractors:
      - en: Fathah
        ar: بالفتحة
      - en: Dammah
        ar: بالضمة
    explanation:
      en: A verb starts with “i” unless its third letter has a dammah.
      ar: تُكسر همزة الوصل في الفعل إلا إذا ضُمّ ثالثه.
  - { type: findRule, rules: [hamzat_wasl] }
  - type: quiz
    question:
      en: An alif has an upright oval above it. When is it read?
      ar: ألف فوقها صفر مستطيل، متى تُنطق؟
    answer:
      en: Only when you stop on it
      ar: عند الوقف فقط
    distractors:
      - en: Only when you read on
        ar: عند الوصل فقط
      - en: Never
        ar: لا تُنطق أبدًا
    explanation:
      en: A round circle would mean that it is never read.
      ar: أما الصفر المستدير فيعني أنها لا تُنطق أبدًا.
