title:
  en: Nun sakinah and tanwin
  ar: النون الساكنة والتنوين
summary:
  en: Clear, merged, changed or hidden
  ar: الإظهار والإدغام والإقلاب والإخفاء

pages:
  - title:
      en: 'Izhar: say it clearly'
      ar: الإظهار
    text:
      en: A nun with no vowel and a tanwin both end in “n”, and the next letter decides how you read it. Before the six throat letters (ء ه ع ح غ خ), say it clearly.
      ar: 'للنون الساكنة والتنوين أربعة أحكام بحسب الحرف الذي يليهما. فيُظهَران قبل حروف الحلق الستة: ء ه ع ح غ خ.'
    examples:
      - { word: '1:7:3', rule: izhar }
      - { word: '106:4:6', rule: izhar }
      - { word: '112:4:4', rule: izhar }

  - title:
      en: 'Idgham: merge with a hum'
      ar: الإدغام بغنة
    text:
      en: 'When the next word begins with one of four letters (ي ن م و), the “n” merges into it with a hum. Inside one word it never merges: that is izhar mutlaq.'
      ar: إذا بدأت الكلمة التالية بحرف من «ينمو» أُدغمت النون فيه بغنة. ولا إدغام في كلمة واحدة، ويسمى ذلك الإظهار المطلق.
    examples:
      - { word: '99:7:1', rule: idgham_ghunnah }
      - { word: '111:1:4', rule: idgham_ghunnah }
      - { word: '87:16:4', rule: izhar_mutlaq }

  - title:
      en: 'Idgham: merge with no hum'
      ar: الإدغام بغير غنة
    text:
      en: Before lam or ra, the “n” disappears completely, and that letter is doubled.
      ar: قبل اللام والراء تذهب النون كلها ويُشدَّد الحرف بعدها.
    examples:
      - { word: '112:4:2', rule: idgham_no_ghunnah }
      - { word: '104:1:1', rule: idgham_no_ghunnah }
      - { word: '101:7:3', rule: idgham_no_ghunnah }

  - title:
      en: 'Iqlab: change it to “m”'
      ar: الإقلاب
    text:
      en: Before ba, the “n” becomes a hummed “m”. A small mim in the text reminds you.
      ar: قبل الباء تُقلب النون ميمًا مخفاة بغنة، وعلامته في المصحف ميم صغيرة.
    examples:
      - { word: '92:8:2', rule: iqlab }
      - { word: '104:4:2', rule: iqlab }
      - { word: '80:16:1', rule: iqlab }

  - title:
      en: 'Ikhfa: hide it'
      ar: الإخفاء
    text:
      en: Before the other fifteen letters, keep your tongue off the gum, get ready for the next letter, and hum. The hum is heavy before a heavy letter.
      ar: قبل الحروف الخمسة عشر الباقية لا تُلصق لسانك باللثة، وهيّئه لمخرج الحرف التالي مع الغنة. وتُفخَّم الغنة قبل الحرف المفخم.
    examples:
      - { word: '113:2:1', rule: ikhfa }
      - { word: '109:3:2', rule: ikhfa }
      - { word: '111:3:2', rule: ikhfa }

exercises:
  - { type: findRule, rules: [ikhfa], avoid: [ikhfa_shafawi] }
  - type: nameRule
    rules: [izhar, iqlab]
    options: &nunRules [izhar, idgham_ghunnah, idgham_no_ghunnah, iqlab, ikhfa]
  - { type: nameRule, rules: [idgham_ghunnah, idgham_no_ghunnah], options: *nunRules }
  - type: findRule
    rules: [izhar, idgham_ghunnah]
    avoid: [izhar_shafawi, izhar_mutlaq, idgham_shafawi]
  - { type: nameRule, options: *nunRules }
