title:
  en: The letters
  ar: الحروف
summary:
  en: Meet all 29 letters and hear each one
  ar: تعرّف إلى الحروف التسعة والعشرين واسمعها

pages:
  - title:
      en: Your first letters
      ar: حروفك الأولى
    text:
      en: Arabic is read from right to left. Three of these letters look like little boats, and only their dots are different. Tap a letter to hear it in a word.
      ar: نقرأ العربية من اليمين إلى اليسار. ثلاثة من هذه الحروف تشبه القارب الصغير، ولا تختلف إلا في النقاط. المس الحرف لتسمعه في كلمة.
    letters: [alif, ba, ta, tha]
    letterDetails: [hint]

  - title:
      en: Three with a round tummy
      ar: ثلاثة ببطن مستدير
    text:
      en: These three have the same shape. Look for the dot. Is it inside, on top, or not there at all?
      ar: 'لهذه الحروف الثلاثة شكل واحد. ابحث عن النقطة: أهي في الداخل، أم في الأعلى، أم لا نقطة؟'
    letters: [jim, hha, kha]
    letterDetails: [hint]

  - title:
      en: Two that sit, two that slide
      ar: اثنان يجلسان واثنان ينزلقان
    text:
      en: Dal and dhal sit on the line. Ra and zay slide down below it.
      ar: الدال والذال تجلسان على السطر، والراء والزاي تنزلقان تحته.
    letters: [dal, dhal, ra, zay]
    letterDetails: [hint]

  - title:
      en: Teeth and loops
      ar: أسنان وحلقات
    text:
      en: Two letters have little teeth and two have a loop. The ones with a loop make a big, full sound.
      ar: حرفان لهما أسنان صغيرة، وحرفان لهما حلقة. وصاحبا الحلقة صوتهما قوي يملأ الفم.
    letters: [sin, shin, sad, dad]
    letterDetails: [hint]

  - title:
      en: Tall sticks and open mouths
      ar: عصا طويلة وفم مفتوح
    text:
      en: Two letters carry a tall stick. The other two look like an open mouth, and come from your throat.
      ar: حرفان يحملان عصا طويلة، والآخران يشبهان فمًا مفتوحًا ويخرجان من الحلق.
    letters: [tta, zza, ayn, ghayn]
    letterDetails: [hint]

  - title:
      en: Round heads and tall backs
      ar: رأس مستدير وقامة طويلة
    text:
      en: Count the dots to tell fa from qaf. Then listen to qaf and kaf. Qaf is the deeper one.
      ar: عُدّ النقاط لتفرّق بين الفاء والقاف، ثم استمع إلى القاف والكاف. القاف صوتها أعمق.
    letters: [fa, qaf, kaf, lam]
    letterDetails: [hint]

  - title:
      en: The last six
      ar: الحروف الستة الأخيرة
    text:
      en: Each of these has a shape all of its own. Say each name out loud.
      ar: لكل حرف من هذه الحروف شكل خاص به. قل اسم كل حرف بصوت مسموع.
    letters: [mim, nun, ha, waw, ya, hamzah]
    letterDetails: [hint]

  - title:
      en: All together
      ar: الحروف كلها
    text:
      en: Here is the whole alphabet. Start at the top right. Can you name each letter before you tap it?
      ar: هذه هي الحروف كلها. ابدأ من أعلى اليمين. هل تعرف اسم كل حرف قبل أن تلمسه؟
    letters: all
    letterDetails: [hint]

exercises:
  - { type: findLetter, letters: [alif, ba, ta, tha, nun] }
  - { type: findLetter, letters: [jim, hha, kha, ayn, ghayn] }
  - { type: findLetter, letters: [dal, dhal, ra, zay, waw] }
  - { type: findLetter, letters: [sin, shin, sad, dad, tta, zza] }
  - { type: findLetter, letters: [fa, qaf, kaf, lam, mim, ha, ya, hamzah] }
