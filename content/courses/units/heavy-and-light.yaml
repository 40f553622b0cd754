title:
  en: Heavy and light letters
  ar: التفخيم والترقيق
summary:
  en: The seven heavy letters, ra and lam
  ar: حروف الاستعلاء والراء واللام

pages:
  - title:
      en: Seven heavy letters
      ar: حروف الاستعلاء السبعة
    text:
      en: For these seven, raise the back of your tongue so that the sound fills your mouth. Do not round your lips to do it. A long alif is heavy after a heavy letter, and light after a light one.
      ar: ارفع أقصى لسانك مع هذه الحروف السبعة حتى يمتلئ الفم بصداها، دون أن تضم شفتيك. والألف تتبع ما قبلها تفخيمًا وترقيقًا.
    letters: [kha, sad, dad, ghayn, tta, qaf, zza]
    examples:
      - { word: '112:2:2', rule: tafkhim_istila }

  - title:
      en: When ra is heavy
      ar: تفخيم الراء
    text:
      en: Ra is heavy with a fathah or a dammah. With no vowel, it is heavy after a fathah, a dammah or hamzat al-wasl, and before a heavy letter with a fathah in the same word.
      ar: تُفخَّم الراء إذا كانت مفتوحة أو مضمومة، أو ساكنة بعد فتح أو ضم أو همزة وصل، أو ساكنة قبل حرف استعلاء مفتوح في كلمتها.
    examples:
      - { word: '1:2:3', rule: tafkhim_ra }
      - { word: '108:2:3', rule: tafkhim_ra }
      - { word: '89:28:1', rule: tafkhim_ra }
      - { word: '78:21:4', rule: tafkhim_ra }

  - title:
      en: When ra is light
      ar: ترقيق الراء
    text:
      en: Ra is light with a kasrah. With no vowel, it is light after a kasrah, and when you stop on it after a ya with no vowel. If you stop on it after any other letter with no vowel, the vowel before that letter decides.
      ar: تُرقَّق الراء إذا كانت مكسورة، أو ساكنة بعد كسر أصلي، أو موقوفًا عليها بعد ياء ساكنة. وإن وقفت عليها بعد ساكن غير الياء فالعبرة بالحركة التي قبله.
    examples:
      - { word: '113:2:2', rule: tarqiq_ra }
      - { word: '110:3:4', rule: tarqiq_ra }
      - { word: '100:11:5', rule: tarqiq_ra }
      - { word: '89:5:6', rule: tarqiq_ra }

  - title:
      en: The lam in the name of Allah
      ar: لام لفظ الجلالة
    text:
      en: Lam is always light, except in the name of Allah after a fathah or a dammah. After a kasrah it stays light there too.
      ar: اللام مرققة دائمًا إلا في لفظ الجلالة بعد فتح أو ضم. فإن سبقه كسر رُقِّقت.
    examples:
      - { word: '112:1:3', from: '112:1:2', rule: tafkhim_lam }
      - { word: '110:1:4', from: '110:1:3', rule: tafkhim_lam }
      - { word: '1:1:2', from: '1:1:1', rule: tarqiq_lam }

exercises:
  - { type: findRule, rules: [tafkhim_istila], avoid: [tafkhim_ra, tafkhim_lam] }
  - { type: nameRule, options: [tafkhim_ra, tarqiq_ra] }
  - { type: findRule, rules: [tafkhim_ra, tarqiq_ra] }
  - { type: nameRule, options: [tafkhim_ra, tarqiq_ra] }
  - { type: nameRule, options: [tafkhim_lam, tarqiq_lam] }
