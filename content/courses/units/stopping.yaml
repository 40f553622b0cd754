title:
  en: Stopping
  ar: الوقف
summary:
  en: How to stop, and what the signs mean
  ar: كيفية الوقف وعلاماته

pages:
  - title:
      en: How a word changes
      ar: كيف تقف على الكلمة
    text:
      en: When you stop, drop the last vowel or tanwin and take a breath. The tanwin “an” becomes a long “aa”, and a round ta becomes “h”.
      ar: عند الوقف يسكن آخر الكلمة ويُحذف التنوين مع التنفس. ويُبدل تنوين الفتح ألفًا، والتاء المربوطة هاء.
    examples:
      - { word: '112:1:4', rule: qalqalah }
      - { word: '110:3:7', rule: madd_iwad }
      - verse: '101:1'
        note:
          en: The round ta is read as “h”.
          ar: يوقف على التاء المربوطة بالهاء.

  - title:
      en: Signs that say stop
      ar: علامات الوقف
    text:
      en: Stop where the meaning is complete. The end of a verse is a good place. Inside a verse, small letters above the line guide you. Some printed copies also have a small “la”, meaning do not stop.
      ar: قف حيث يتم المعنى، والوقف على رؤوس الآي سنة. وفي أثناء الآية ترشدك حروف صغيرة فوق السطر. وفي بعض المصاحف علامة «لا» للوقف الممنوع.
    examples:
      - word: '36:76:3'
        to: '36:76:4'
        mark: "\u06d8"
        note:
          en: 'Small mim: you must stop, or the meaning could be misheard.'
          ar: '«م»: وقف لازم، لأن الوصل يوهم غير المراد.'
      - word: '61:13:7'
        from: '61:13:6'
        mark: "\u06d7"
        note:
          en: 'Qaf and lam: you may go on, but stopping is better.'
          ar: '«قلى»: يجوز الوصل والوقف أولى.'

  - title:
      en: Signs that give a choice
      ar: علامات الجواز
    text:
      en: If you run out of breath where there is no sign, stop at the end of a word. Then go back a little and restart where the meaning is whole.
      ar: إذا انقطع نفَسك في غير موضع وقف فقف على آخر الكلمة، ثم ارجع وابدأ بما يستقيم به المعنى.
    examples:
      - word: '110:3:4'
        to: '110:3:5'
        mark: "\u06da"
        note:
          en: 'Jim: stopping and going on are equally good.'
          ar: '«ج»: يستوي الوقف والوصل.'
      - word: '104:4:1'
        to: '104:4:2'
        mark: "\u06d6"
        note:
          en: 'Ṣad and lam: you may stop, but going on is better.'
          ar: '«صلى»: يجوز الوقف والوصل أولى.'
      - word: '2:2:4'
        from: '2:2:3'
        to: '2:2:5'
        mark: "\u06db"
        note:
          en: 'Two sets of three dots: stop at one of them, but not at both.'
          ar: 'وقف التعانق: إذا وقفت على أحد الموضعين فلا تقف على الآخر.'

exercises:
  - type: quiz
    question:
      en: How do you stop on a round ta (ة)?
      ar: كيف تقف على التاء المربوطة؟
    answer:
      en: As “h”
      ar: بالهاء
    distractors:
      - en: As “t”
        ar: بالتاء
      - en: As a long “aa”
        ar: بالألف
    explanation:
      en: It becomes a ha with no vowel, even if it has a tanwin.
      ar: تُبدل هاء ساكنة وإن كانت منونة.
  - { type: nameRule, options: [madd_iwad, madd_arid, madd_lin] }
  - type: quiz
    question:
      en: What does a small jim (ج) above the line mean?
      ar: ماذا تعني علامة «ج»؟
    answer:
      en: Stop or go on, as you like
      ar: يستوي الوقف والوصل
    distractors:
      - en: You must stop
        ar: الوقف لازم
      - en: You must not stop
        ar: الوقف ممنوع
    explanation:
      en: Jim stands for ja’iz, “allowed”.
      ar: الجيم من «جائز».
  - type: quiz
    question:
      en: Two nearby words each carry three dots. What do you do?
      ar: كلمتان متقاربتان فوق كل منهما ثلاث نقاط. ماذا تفعل؟
    answer:
      en: Stop at no more than one of them
      ar: لا أقف إلا على إحداهما
    distractors:
      - en: Stop at both
        ar: أقف عليهما معًا
      - en: Repeat both words
        ar: أكرر الكلمتين
    explanation:
      en: The words between the signs belong to one side or the other.
      ar: لأن ما بين العلامتين يتعلق بما قبله أو بما بعده.
  - type: quiz
    question:
      en: You run out of breath in the middle of a phrase. What next?
      ar: انقطع نفَسك في وسط الجملة. ماذا تفعل؟
    answer:
      en: Go back and restart where the meaning is whole
      ar: أرجع وأبدأ بما يستقيم به المعنى
    distractors:
      - en: Carry on from the middle of the word
        ar: أكمل من وسط الكلمة
      - en: Skip to the next verse
        ar: أنتقل إلى الآية التالية
    explanation:
      en: A forced stop is allowed, but the restart must make sense.
      ar: الوقف الاضطراري جائز، لكن الابتداء لا يكون إلا بمعنى صحيح.
