title:
  en: Ghunnah
  ar: الغنة
summary:
  en: The hum of nun and mim
  ar: النون والميم المشددتان

pages:
  - title:
      en: A sound from the nose
      ar: صوت من الخيشوم
    text:
      en: 'Ghunnah is the hum that belongs to every nun and mim. Say “nnn” and pinch your nose: if the sound stops, you have found it.'
      ar: الغنة صوت يخرج من الخيشوم، ملازم للنون والميم. أطِل صوت النون ثم أمسك أنفك، فإن انقطع الصوت فتلك هي الغنة.
    point: 17

  - title:
      en: Nun and mim with a shaddah
      ar: النون والميم المشددتان
    text:
      en: With a shaddah, the hum is at its fullest. Hold it for about two counts, even when you stop on the letter.
      ar: الغنة أكمل ما تكون في المشدد. أطِلها بمقدار حركتين تقريبًا، وصلًا ووقفًا.
    examples:
      - { word: '114:1:4', rule: ghunnah }
      - { word: '114:6:2', rule: ghunnah }
      - { word: '111:4:2', rule: ghunnah }
      - { word: '78:1:1', rule: ghunnah }

exercises:
  - type: findRule
    rules: [ghunnah]
    avoid: &otherHums [idgham_ghunnah, iqlab, ikhfa, idgham_shafawi, ikhfa_shafawi]
  - type: quiz
    question:
      en: How long is the hum of a nun with a shaddah?
      ar: ما مقدار غنة النون المشددة؟
    answer:
      en: About two counts
      ar: حركتان تقريبًا
    distractors:
      - en: About four counts
        ar: أربع حركات تقريبًا
      - en: About six counts
        ar: ست حركات تقريبًا
    explanation:
      en: Keep it the same length each time, in step with your pace.
      ar: وسوِّ بين الغنن بما يناسب سرعة قراءتك.
  - { type: findRule, rules: [ghunnah], avoid: *otherHums }
  - type: quiz
    question:
      en: Which two letters have a ghunnah?
      ar: ما حرفا الغنة؟
    answer:
      en: Nun and mim
      ar: النون والميم
    distractors:
      - en: Lam and ra
        ar: اللام والراء
      - en: Waw and ya
        ar: الواو والياء
    explanation:
      en: Take care that the hum does not spread to a long vowel beside them.
      ar: واحذر أن تسري الغنة إلى حرف المد المجاور لهما.
  - { type: findRule, rules: [ghunnah], avoid: *otherHums }
