title:
  en: Joined letters
  ar: الحروف المتصلة
summary:
  en: How letters hold hands in a word
  ar: كيف تتشابك الحروف في الكلمة

pages:
  - title:
      en: Letters hold hands
      ar: الحروف تتشابك
    text:
      en: In a word, letters join up. They often lose their tails, but they keep their dots. Tap a letter to see it at the start, in the middle and at the end.
      ar: تتصل الحروف في الكلمة، فتفقد ذيلها غالبًا وتحتفظ بنقاطها. المس الحرف لتراه في أول الكلمة ووسطها وآخرها.
    letters: [ba, ta, tha, nun, ya]
    letterDetails: [forms]

  - title:
      en: Look at the head
      ar: انظر إلى رأس الحرف
    text:
      en: When the tail is gone, you can still know a letter by its head and its dots.
      ar: إذا ذهب الذيل فاعرف الحرف من رأسه ونقاطه.
    letters: [jim, hha, kha, sin, shin, sad, dad, fa, qaf, lam]
    letterDetails: [forms]

  - title:
      en: Letters that dress up
      ar: حروف تغيّر شكلها
    text:
      en: These letters change the most. Look carefully at each one in the middle of a word.
      ar: هذه الحروف أكثر الحروف تغيّرًا. تأمّل شكل كل منها في وسط الكلمة.
    letters: [ayn, ghayn, kaf, mim, ha]
    letterDetails: [forms]

  - title:
      en: Six that let go
      ar: ستة لا تتصل بما بعدها
    text:
      en: These six hold on to the letter before them, but never to the letter after. They leave a little gap.
      ar: هذه الحروف الستة تتصل بما قبلها ولا تتصل بما بعدها، فتترك فراغًا صغيرًا.
    letters: [alif, dal, dhal, ra, zay, waw]
    letterDetails: [forms]

  - title:
      en: Every letter, every shape
      ar: كل الحروف بكل أشكالها
    text:
      en: Pick any letter. Can you find it in the word?
      ar: اختر أي حرف. هل تجده في الكلمة؟
    letters: all
    letterDetails: [forms]

exercises:
  - { type: matchForm, letters: [ba, ta, tha, nun, ya] }
  - { type: matchForm, letters: [jim, hha, kha, ayn] }
  - { type: matchForm, letters: [sin, shin, sad, dad, tta] }
  - { type: matchForm, letters: [ayn, ghayn, fa, qaf] }
  - { type: matchForm, letters: [kaf, lam, mim, ha] }
