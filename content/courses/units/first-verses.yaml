title:
  en: Your first verses
  ar: آياتك الأولى
summary:
  en: Put it all together and read
  ar: اجمع ما تعلّمت واقرأ

pages:
  - title:
      en: Letters to jump over
      ar: حروف نقفز فوقها
    text:
      en: An alif with a tiny loop on top is read only when you start there. In the middle of a verse, jump over it. If a lam with no mark comes next, jump over that too.
      ar: الألف التي فوقها صاد صغيرة ننطقها إذا بدأنا بها فقط، ونقفز فوقها في وسط الآية. وإن جاءت بعدها لام بلا علامة قفزنا فوقها أيضًا.
    examples:
      - word: '113:1:4'
        from: '113:1:3'
        rule: hamzat_wasl
        note:
          en: Jump from the ba to the lam.
          ar: انتقل من الباء إلى اللام.
      - word: '114:2:2'
        from: '114:2:1'
        rule: lam_shamsiyyah
        note:
          en: Jump from the kaf to the nun.
          ar: انتقل من الكاف إلى النون.

  - title:
      en: Word by word
      ar: كلمة كلمة
    text:
      en: You know every sign in these words. Read each one yourself first, then listen.
      ar: أنت تعرف كل علامة في هذه الكلمات. اقرأ كل كلمة بنفسك أولًا ثم استمع.
    examples:
      - { word: '1:2:1' }
      - { word: '1:2:2' }
      - { word: '1:2:3' }
      - { word: '1:2:4' }

  - title:
      en: A whole surah
      ar: سورة كاملة
    text:
      en: This is Surah Al-Ikhlas. Read a verse, listen to it, then record yourself and compare.
      ar: هذه سورة الإخلاص. اقرأ الآية واستمع إليها، ثم سجّل صوتك وقارن.
    examples:
      - { verse: '112:1' }
      - { verse: '112:2' }
      - { verse: '112:3' }
      - { verse: '112:4' }

  - title:
      en: One more
      ar: سورة أخرى
    text:
      en: Al-Kawthar is the shortest surah of all. Take it slowly.
      ar: الكوثر أقصر سور القرآن. اقرأها على مهل.
    examples:
      - { verse: '108:1' }
      - { verse: '108:2' }
      - { verse: '108:3' }

exercises:
  - { type: findSign, signs: [shaddah] }
  - { type: findSign, signs: [sukun] }
  - { type: findSign, signs: [longYa, longWaw] }
  - { type: findSign, signs: [fathatan, kasratan, dammatan] }
  - { type: findSign, signs: [smallAlif] }
