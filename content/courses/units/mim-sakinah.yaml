title:
  en: Mim sakinah
  ar: الميم الساكنة
summary:
  en: Three rules made at the lips
  ar: الأحكام الشفوية الثلاثة

pages:
  - title:
      en: 'Before ba: hide it'
      ar: الإخفاء الشفوي
    text:
      en: A mim with no vowel has three rules, all called shafawi, “of the lips”. Before ba, let your lips meet gently and hum.
      ar: للميم الساكنة ثلاثة أحكام تسمى شفوية لخروجها من الشفتين. فقبل الباء تُخفى مع الغنة بتلامس الشفتين دون ضغط.
    examples:
      - { word: '105:4:1', rule: ikhfa_shafawi }
      - { word: '100:11:2', rule: ikhfa_shafawi }

  - title:
      en: 'Before mim: merge it'
      ar: الإدغام الشفوي
    text:
      en: Two mims become one doubled mim, with a full hum.
      ar: تُدغم الميم الساكنة في الميم بعدها فتصيران ميمًا مشددة بغنة كاملة.
    examples:
      - { word: '106:4:2', rule: idgham_shafawi }
      - { word: '104:8:2', rule: idgham_shafawi }

  - title:
      en: 'Before the rest: say it clearly'
      ar: الإظهار الشفوي
    text:
      en: Before every other letter the mim is clear and short. Take most care before waw and fa, which are also made at the lips.
      ar: تُظهَر الميم قبل بقية الحروف. واحذر إخفاءها عند الواو والفاء لقرب المخرج.
    examples:
      - { word: '1:2:1', rule: izhar_shafawi }
      - { word: '112:3:1', rule: izhar_shafawi }
      - { word: '109:6:2', rule: izhar_shafawi }

exercises:
  - { type: findRule, rules: [izhar_shafawi] }
  - type: nameRule
    rules: [idgham_shafawi, ikhfa_shafawi]
    options: &mimRules [izhar_shafawi, idgham_shafawi, ikhfa_shafawi]
  - { type: findRule, rules: [idgham_shafawi, ikhfa_shafawi] }
  - { type: nameRule, options: *mimRules }
  - type: quiz
    question:
      en: Before which letters must you take most care to keep the mim clear?
      ar: عند أي الحروف يتأكد إظهار الميم؟
    answer:
      en: Waw and fa
      ar: الواو والفاء
    distractors:
      - en: Ba and mim
        ar: الباء والميم
      - en: Lam and ra
        ar: اللام والراء
    explanation:
      en: They are made at the lips too, so the mim easily gets lost.
      ar: لأنهما من الشفتين أيضًا، فيسهل أن تخفى الميم عندهما.
