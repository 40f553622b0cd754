title:
  en: Before you recite
  ar: قبل أن تتلو
summary:
  en: Etiquette and the two kinds of mistake
  ar: آداب التلاوة واللحن بنوعيه

pages:
  - title:
      en: What Tajweed is
      ar: ما التجويد؟
    text:
      en: 'Tajweed means doing something well: giving each letter its right sound and its right length. This course follows the reading of Hafs from Asim. It explains the rules, but recitation is learned by ear, so read to a teacher who can correct you.'
      ar: التجويد هو التحسين، ومعناه إعطاء كل حرف حقه ومستحقه. وهذه الدورة على رواية حفص عن عاصم. وهي تشرح الأحكام، لكن التلاوة تؤخذ بالتلقي، فاقرأ على معلّم يصحح لك.
    examples:
      - word: '73:4:4'
        to: '73:4:6'
        note:
          en: The command to recite slowly and distinctly.
          ar: الأمر بالترتيل، وهو القراءة بتؤدة وبيان.

  - title:
      en: Getting ready
      ar: الاستعداد للتلاوة
    text:
      en: Make wudu, choose a clean and quiet place, and give the words your attention. Begin by seeking refuge with Allah from Shaytan (the isti‘adhah). Then say the basmalah at the start of every surah except At-Tawbah.
      ar: توضأ، واختر مكانًا نظيفًا هادئًا، وأحضر قلبك. ابدأ بالاستعاذة بالله من الشيطان، ثم اقرأ البسملة في أول كل سورة إلا سورة التوبة.
    examples:
      - verse: '1:1'
        note:
          en: The basmalah.
          ar: البسملة.

  - title:
      en: Clear mistakes
      ar: اللحن الجلي
    text:
      en: 'A clear mistake (lahn jali) changes the word itself: a wrong letter, a wrong vowel, or a dropped shaddah or long vowel. It can change the meaning, so always correct these first.'
      ar: اللحن الجلي خطأ يغيّر بنية الكلمة، كإبدال حرف أو حركة، أو ترك شدة أو مد طبيعي. وقد يغيّر المعنى، فابدأ بتصحيحه دائمًا.
    examples:
      - word: '1:7:3'
        note:
          en: 'The last vowel is “a”: “You have favoured”. With “u” it would mean “I have favoured”.'
          ar: التاء مفتوحة للمخاطَب، ولو ضُمّت لصار الفعل للمتكلم.
      - word: '112:1:1'
        note:
          en: With qaf it means “say”. With kaf it would mean “eat”.
          ar: بالقاف أمر بالقول، ولو نُطقت كافًا لصارت أمرًا بالأكل.

  - title:
      en: Small slips
      ar: اللحن الخفي
    text:
      en: A small slip (lahn khafi) leaves the word as it is but misses a refinement, such as a hum cut short or a madd of the wrong length. Most of this course is about these.
      ar: اللحن الخفي خطأ لا يغيّر الكلمة لكنه يخلّ بكمال الأداء، كتقصير الغنة أو الخطأ في مقدار المد. وأكثر هذه الدورة في تجنّبه.
    examples:
      - { word: '108:3:1', rule: ghunnah }
      - { word: '110:1:2', rule: madd_muttasil }

exercises:
  - type: quiz
    question:
      en: What do you say first when you begin to recite?
      ar: بماذا تبدأ التلاوة؟
    answer:
      en: The isti‘adhah
      ar: بالاستعاذة
    distractors:
      - en: The basmalah
        ar: بالبسملة
      - en: The name of the surah
        ar: باسم السورة
    explanation:
      en: Seek refuge first, then say the basmalah.
      ar: الاستعاذة أولًا ثم البسملة.
  - type: quiz
    question:
      en: Which surah begins without the basmalah?
      ar: أي سورة لا تبدأ بالبسملة؟
    answer:
      en: At-Tawbah
      ar: التوبة
    distractors:
      - en: Al-Fatihah
        ar: الفاتحة
      - en: An-Nas
        ar: الناس
    explanation:
      en: At-Tawbah, the ninth surah, is the only one.
      ar: سورة التوبة وحدها ليس في أولها بسملة.
  - type: quiz
    question:
      en: A reader says kaf instead of qaf. What kind of mistake is it?
      ar: قرأ قارئ القاف كافًا. ما نوع هذا الخطأ؟
    answer:
      en: A clear mistake
      ar: لحن جلي
    distractors:
      - en: A small slip
        ar: لحن خفي
      - en: Not a mistake
        ar: ليس خطأ
    explanation:
      en: One letter became another, so the word changed.
      ar: أُبدل حرف بحرف فتغيّرت الكلمة.
  - type: quiz
    question:
      en: A reader cuts a ghunnah short. What kind of mistake is it?
      ar: قصّر قارئ زمن الغنة. ما نوع هذا الخطأ؟
    answer:
      en: A small slip
      ar: لحن خفي
    distractors:
      - en: A clear mistake
        ar: لحن جلي
      - en: Not a mistake
        ar: ليس خطأ
    explanation:
      en: The word is the same, but a refinement was missed.
      ar: لم تتغيّر الكلمة، لكن نقص كمال الأداء.
  - type: quiz
    question:
      en: Which should you correct first?
      ar: أي الأخطاء تصحح أولًا؟
    answer:
      en: A wrong vowel
      ar: تغيير حركة
    distractors:
      - en: A weak qalqalah
        ar: ضعف القلقلة
      - en: A madd held a little too long
        ar: زيادة يسيرة في المد
    explanation:
      en: A wrong vowel is a clear mistake, and can change the meaning.
      ar: تغيير الحركة لحن جلي قد يغيّر المعنى.
