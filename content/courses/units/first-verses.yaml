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
      en: Four more shapes
      ar: أربعة أشكال أخرى
    text:
      en: You will meet these on almost every page. Find each one in its word, then listen.
      ar: ستلقى هذه الأشكال في أكثر الصفحات. ابحث عن كل شكل في كلمته ثم استمع.
    examples:
      - word: '111:4:2'
        mark: "\u0629"
        note:
          en: A ha with two dots is a round ta. Say “t”, or “h” if you stop on it.
          ar: الهاء التي فوقها نقطتان تاء مربوطة. ننطقها تاء، وإذا وقفنا عليها نطقناها هاء.
      - word: '111:2:2'
        mark: "\u0649"
        note:
          en: A ya shape with a small alif on it says “aa”.
          ar: شكل الياء الذي فوقه ألف صغيرة ننطقه ألفًا.
      - word: '110:1:2'
        mark: "\u0653"
        note:
          en: A wave makes a long vowel even longer. Here, count to four.
          ar: علامة المد تزيد المد طولًا. عُدّ هنا إلى أربعة.
      - word: '106:3:1'
        mark: "\u0652"
        note:
          en: A letter with a little circle on it is not read.
          ar: الحرف الذي فوقه دائرة صغيرة لا ننطقه.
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
      en: This is Surah Al-Ikhlas. Rest on the last letter of each verse, without its vowel. Read a verse, listen to it, then record yourself and compare.
      ar: هذه سورة الإخلاص. قف على آخر كل آية بالسكون. اقرأ الآية واستمع إليها، ثم سجّل صوتك وقارن.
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
