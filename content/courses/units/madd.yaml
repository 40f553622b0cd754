title:
  en: Madd
  ar: المدود
summary:
  en: How long to hold each long vowel
  ar: أنواع المد ومقاديرها

pages:
  - title:
      en: The natural madd
      ar: المد الطبيعي
    text:
      en: Alif after a fathah, waw after a dammah and ya after a kasrah are held for two counts. One count is the time of one short vowel.
      ar: حروف المد هي الألف بعد فتح، والواو الساكنة بعد ضم، والياء الساكنة بعد كسر. وتُمدّ حركتين، والحركة زمن النطق بحرف متحرك.
    examples:
      - { word: '110:3:6', rule: madd_tabii }
      - { word: '113:1:2', rule: madd_tabii }
      - { word: '109:6:2', rule: madd_tabii }

  - title:
      en: Three more of two counts
      ar: ما يُمدّ حركتين أيضًا
    text:
      en: Badal follows a hamzah. Iwad replaces the tanwin “an” when you stop. Silah lengthens the pronoun ha between two vowels.
      ar: مد البدل يأتي بعد همزة، ومد العوض بدل تنوين الفتح عند الوقف، والصلة الصغرى في هاء الضمير بين متحركين.
    examples:
      - { word: '103:3:3', rule: madd_badal }
      - { word: '110:2:7', rule: madd_iwad }
      - { word: '110:3:5', to: '110:3:6', rule: madd_silah }

  - title:
      en: Before a hamzah
      ar: المد بسبب الهمز
    text:
      en: 'A hamzah after a long vowel stretches it to four or five counts: muttasil within one word, and munfasil across two. A silah before a hamzah is held like munfasil. Choose one length and keep to it. Some teachers follow a path that shortens munfasil to two.'
      ar: 'إذا جاءت همزة بعد حرف المد مُدّ أربع حركات أو خمسًا: متصلًا في كلمة، ومنفصلًا في كلمتين. والصلة قبل الهمزة (الكبرى) تُمدّ كالمنفصل. اختر مقدارًا والتزمه. ويقرأ بعض المعلمين بقصر المنفصل من طريق آخر.'
    examples:
      - { word: '110:1:2', rule: madd_muttasil }
      - { word: '108:1:1', rule: madd_munfasil }
      - { word: '109:1:2', rule: madd_munfasil }
      - { word: '104:3:3', rule: madd_silah }

  - title:
      en: Before a stop
      ar: المد بسبب السكون العارض
    text:
      en: Stopping takes the vowel off the last letter. A long vowel (arid) or a soft waw or ya (lin) just before it may be held for two, four or six counts.
      ar: يسكن الحرف الأخير عند الوقف، فإن سبقه حرف مد (العارض) أو حرف لين جاز مدّه حركتين أو أربعًا أو ستًّا.
    examples:
      - { word: '1:2:4', rule: madd_arid }
      - { word: '109:1:3', rule: madd_arid }
      - { word: '106:1:2', rule: madd_lin }

  - title:
      en: The longest madd
      ar: المد اللازم
    text:
      en: Before a shaddah or a permanent sukun in the same word, the madd is always six counts. This is madd lazim.
      ar: إذا جاء بعد حرف المد شدة أو سكون أصلي في كلمته لزم مدّه ست حركات.
    examples:
      - { word: '1:7:9', rule: madd_lazim }
      - { word: '80:33:3', rule: madd_lazim }
      - { word: '50:1:1', rule: madd_lazim }

exercises:
  - { type: findRule, rules: [madd_muttasil, madd_munfasil] }
  - { type: countMadd, rules: [madd_tabii, madd_badal, madd_iwad] }
  - { type: nameRule, options: [madd_tabii, madd_muttasil, madd_munfasil, madd_arid] }
  - { type: countMadd, rules: [madd_muttasil, madd_munfasil] }
  - { type: countMadd, rules: [madd_arid, madd_lazim] }
