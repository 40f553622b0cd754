title:
  en: Qalqalah
  ar: القلقلة
summary:
  en: The echo, and other qualities of letters
  ar: القلقلة وصفات أخرى للحروف

pages:
  - title:
      en: The five bouncing letters
      ar: حروف القلقلة الخمسة
    text:
      en: When one of these letters has no vowel, release it with a light echo. The echo is not a vowel, so keep your jaw and lips still.
      ar: إذا سكن حرف من حروف «قطب جد» فانطقه بنبرة واضحة. والقلقلة ليست حركة، فلا تفتح فكّك ولا تضم شفتيك.
    letters: [qaf, tta, ba, jim, dal]

  - title:
      en: Smaller and greater
      ar: الصغرى والكبرى
    text:
      en: The echo is gentle while you read on, and stronger when you stop on the letter. If that letter has a shaddah, hold it for a moment before you release it.
      ar: القلقلة صغرى في أثناء القراءة، وكبرى عند الوقف على الحرف. فإن كان مشددًا فاضغط عليه قليلًا قبل قلقلته.
    examples:
      - { word: '110:2:3', rule: qalqalah }
      - { word: '108:3:4', rule: qalqalah }
      - { word: '113:1:4', rule: qalqalah }
      - { word: '111:1:5', rule: qalqalah }

  - title:
      en: Breath (hams)
      ar: الهمس
    text:
      en: Breath flows with these ten letters, most clearly when they have no vowel. Hold a hand before your mouth to feel it. With all the others the breath is held back (jahr).
      ar: يجري النفَس مع هذه الحروف العشرة، وأوضح ما يكون إذا سكنت. ضع يدك أمام فمك لتحسّ به. وبقية الحروف مجهورة ينحبس معها النفَس.
    letters: [fa, hha, tha, ha, shin, kha, sad, sin, kaf, ta]

  - title:
      en: Strength (shiddah)
      ar: الشدة
    text:
      en: These eight shut off the sound completely, which is why five of them need an echo to be heard. Lam, nun, ayn, mim and ra let some sound through, and with the rest it flows freely.
      ar: ينحبس الصوت تمامًا مع هذه الحروف الثمانية، ولذلك احتاجت خمسة منها إلى القلقلة. وحروف «لن عمر» متوسطة، والباقي رخوة يجري معها الصوت.
    letters: [hamzah, jim, dal, qaf, tta, ba, kaf, ta]

  - title:
      en: The whistle (safir)
      ar: الصفير
    text:
      en: These three have a sharp, whistling edge. Ṣad is heavy, sin is light, and zay buzzes.
      ar: لهذه الحروف الثلاثة صوت حاد يشبه الصفير. الصاد مفخمة، والسين مرققة مهموسة، والزاي مجهورة.
    letters: [sad, sin, zay]

exercises:
  - { type: findRule, rules: [qalqalah] }
  - { type: findRule, rules: [qalqalah] }
  - type: quiz
    question:
      en: When is the echo strongest?
      ar: متى تكون القلقلة أقوى؟
    answer:
      en: When you stop on the letter
      ar: عند الوقف على الحرف
    distractors:
      - en: In the middle of a word
        ar: في وسط الكلمة
      - en: When the letter has a fathah
        ar: إذا كان الحرف مفتوحًا
    explanation:
      en: This is the greater qalqalah.
      ar: وهذه هي القلقلة الكبرى.
  - { type: findRule, rules: [qalqalah] }
  - type: quiz
    question:
      en: Kaf and ta have no echo. What do you hear when they have no vowel?
      ar: لا قلقلة في الكاف والتاء، فماذا يُسمع عند سكونهما؟
    answer:
      en: A puff of breath
      ar: جريان النفَس
    distractors:
      - en: A hum
        ar: غنة
      - en: A whistle
        ar: صفير
    explanation:
      en: They shut off the sound, then release breath (hams).
      ar: ينحبس الصوت فيهما ثم يجري النفَس، وهو الهمس.
