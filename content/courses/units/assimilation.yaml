title:
  en: Lam and merging letters
  ar: اللام والإدغام
summary:
  en: Sun and moon letters, and three kinds of merge
  ar: اللام الشمسية والقمرية وأنواع الإدغام

pages:
  - title:
      en: Moon letters
      ar: الحروف القمرية
    text:
      en: Before these fourteen letters, the lam of “al” is read clearly and carries a sukun.
      ar: تُظهَر لام التعريف قبل هذه الحروف الأربعة عشر، وعلامتها السكون عليها.
    letters: [hamzah, ba, jim, hha, kha, ayn, ghayn, fa, qaf, kaf, mim, ha, waw, ya]
    examples:
      - word: '113:1:4'
        sign: sukun
        note:
          en: Fa is a moon letter, so the lam is heard.
          ar: الفاء حرف قمري، فتُنطق اللام.

  - title:
      en: Sun letters
      ar: الحروف الشمسية
    text:
      en: Before the other fourteen, the lam has no mark and is not read. The next letter takes a shaddah instead.
      ar: قبل الحروف الأربعة عشر الباقية تُعرّى اللام من السكون ولا تُنطق، ويُشدَّد ما بعدها.
    examples:
      - { word: '91:1:1', rule: lam_shamsiyyah }
      - { word: '112:2:2', rule: lam_shamsiyyah }
      - { word: '1:3:1', rule: lam_shamsiyyah }

  - title:
      en: The same letter twice
      ar: المتماثلان
    text:
      en: When a letter with no vowel meets the same letter, they are read as one with a shaddah. A long vowel never merges.
      ar: إذا التقى حرفان متماثلان أولهما ساكن أُدغم في الثاني، إلا أن يكون الأول حرف مد.
    examples:
      - { word: '89:17:2', rule: idgham_mutamathilayn }
      - { word: '83:3:3', rule: idgham_mutamathilayn }

  - title:
      en: Letters that are neighbours
      ar: المتجانسان والمتقاربان
    text:
      en: 'A few pairs merge because they share a point (mutajanisayn), such as dal into ta, or are made close together (mutaqaribayn): lam into ra, and qaf into kaf. The first letter is written with no sukun.'
      ar: تُدغم أزواج معدودة لاتحاد المخرج (المتجانسان) كالدال في التاء، أو لتقاربه (المتقاربان) كاللام في الراء والقاف في الكاف. وعلامته تعرية الأول من السكون.
    examples:
      - { word: '109:4:5', rule: idgham_mutajanisayn }
      - { word: '27:22:5', rule: idgham_mutajanisayn }
      - { word: '23:118:1', rule: idgham_mutaqaribayn }
      - { word: '77:20:2', rule: idgham_mutaqaribayn }

exercises:
  - { type: findRule, rules: [lam_shamsiyyah] }
  - type: quiz
    question:
      en: How does the text show that the lam of “al” is not read?
      ar: كيف تعرف من المصحف أن لام التعريف لا تُنطق؟
    answer:
      en: The next letter has a shaddah
      ar: الحرف بعدها مشدد
    distractors:
      - en: The lam has a sukun
        ar: عليها سكون
      - en: The lam has a fathah
        ar: عليها فتحة
    explanation:
      en: The lam has merged into that letter, which is doubled.
      ar: لأن اللام أُدغمت فيه فصار مشددًا.
  - { type: findRule, rules: [lam_shamsiyyah] }
  - type: nameRule
    rules: [idgham_mutamathilayn, idgham_mutajanisayn]
    options: [idgham_mutamathilayn, idgham_mutajanisayn, idgham_mutaqaribayn]
  - type: quiz
    question:
      en: A word ends in a lam with no vowel, and the next begins with ra. What do you do?
      ar: لام ساكنة في آخر الكلمة وبعدها راء. ما الحكم؟
    answer:
      en: Merge the lam into the ra
      ar: إدغام اللام في الراء
    distractors:
      - en: Hum the lam
        ar: إخفاء اللام بغنة
      - en: Bounce the lam
        ar: قلقلة اللام
    explanation:
      en: This is idgham mutaqaribayn. Only the short pause in 83:14 prevents it.
      ar: وهو إدغام متقاربين، ولا يمنعه إلا السكت في سورة المطففين.
