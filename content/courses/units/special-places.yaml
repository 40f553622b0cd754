title:
  en: Special places
  ar: مواضع خاصة
summary:
  en: Saktah, imalah, tashil and ishmam
  ar: السكت والإمالة والتسهيل والإشمام

pages:
  - title:
      en: The four short pauses
      ar: السكتات الأربع
    text:
      en: A saktah is a brief silence with no breath, marked by a small sin. Hafs has four that you must make when reading on.
      ar: السكت قطع الصوت زمنًا يسيرًا دون تنفس، وعلامته سين صغيرة. ولحفص أربع سكتات واجبة عند الوصل.
    examples:
      - word: '18:1:11'
        from: '18:1:10'
        mark: "\u06dc"
        note:
          en: Pause on the long alif if you join this verse to the next.
          ar: اسكت على الألف إذا وصلت الآية بما بعدها.
      - word: '36:52:6'
        to: '36:52:7'
        mark: "\u06dc"
        note:
          en: The pause separates the words of two speakers.
          ar: السكت يفصل بين كلامين.
      - word: '75:27:2'
        to: '75:27:3'
        mark: "\u06dc"
        note:
          en: The pause keeps the nun from merging into the ra.
          ar: السكت يمنع إدغام النون في الراء.
      - word: '83:14:2'
        to: '83:14:3'
        mark: "\u06dc"
        note:
          en: The pause keeps the lam from merging into the ra.
          ar: السكت يمنع إدغام اللام في الراء.

  - title:
      en: Three sounds that occur once
      ar: ثلاثة أحكام لكل منها موضع واحد
    text:
      en: Each of these has its own mark in the text. They are best learned by watching and listening to a teacher.
      ar: لكل من هذه الأحكام علامة في المصحف، ولا تُضبط إلا بالمشافهة.
    examples:
      - word: '11:41:6'
        mark: "\u06ea"
        note:
          en: 'Imalah: lean the “aa” towards “e”, and keep the ra light.'
          ar: 'الإمالة: أمِل الألف نحو الياء ورقّق الراء.'
      - word: '41:44:9'
        mark: "\u06ec"
        note:
          en: 'Tashil: soften the second hamzah, halfway to an alif.'
          ar: 'التسهيل: انطق الهمزة الثانية بين الهمزة والألف.'
      - word: '12:11:6'
        mark: "\u06ec"
        note:
          en: 'Ishmam: round your lips during the hum, without making a “u” sound.'
          ar: 'الإشمام: ضُمّ شفتيك في أثناء الغنة دون صوت للضمة.'

  - title:
      en: Ṣad read as sin
      ar: صاد تُقرأ سينًا
    text:
      en: In two words, a small sin above a ṣad tells you to read a light sin instead.
      ar: في كلمتين تدل السين الصغيرة فوق الصاد على قراءتها سينًا.
    examples:
      - { word: '2:245:14', mark: "\u06dc" }
      - { word: '7:69:22', mark: "\u06dc" }

exercises:
  - type: quiz
    question:
      en: What is a saktah?
      ar: ما السكت؟
    answer:
      en: A brief silence with no breath
      ar: قطع الصوت يسيرًا دون تنفس
    distractors:
      - en: A stop with a breath
        ar: قطع الصوت مع التنفس
      - en: A long hum
        ar: إطالة الغنة
    explanation:
      en: Taking a breath would make it a full stop.
      ar: فإن تنفست صار وقفًا.
  - type: quiz
    question:
      en: How many saktahs must you make in the reading of Hafs?
      ar: كم سكتة واجبة لحفص؟
    answer:
      en: Four
      ar: أربع
    distractors:
      - en: Two
        ar: اثنتان
      - en: Seven
        ar: سبع
    explanation:
      en: They are in Al-Kahf, Ya-Sin, Al-Qiyamah and Al-Mutaffifin.
      ar: في الكهف ويس والقيامة والمطففين.
  - type: quiz
    question:
      en: What is imalah?
      ar: ما الإمالة؟
    answer:
      en: Leaning “aa” towards “e”
      ar: تقريب الألف من الياء
    distractors:
      - en: Softening a hamzah
        ar: تسهيل الهمزة
      - en: Rounding the lips silently
        ar: ضم الشفتين بلا صوت
    explanation:
      en: Hafs has it only in Hud, verse 41.
      ar: وليست لحفص إلا في الآية 41 من سورة هود.
  - type: quiz
    question:
      en: Which of these can be seen but not heard?
      ar: أي هذه الأحكام يُرى ولا يُسمع؟
    answer:
      en: Ishmam
      ar: الإشمام
    distractors:
      - en: Tashil
        ar: التسهيل
      - en: Imalah
        ar: الإمالة
    explanation:
      en: The lips show a dammah that is not sounded.
      ar: هو إشارة بالشفتين إلى الضمة دون صوت.
  - type: quiz
    question:
      en: What does tashil soften?
      ar: ما الذي يُسهَّل في سورة فصلت؟
    answer:
      en: The second of two hamzahs
      ar: الهمزة الثانية
    distractors:
      - en: A heavy ra
        ar: الراء المفخمة
      - en: A nun with a shaddah
        ar: النون المشددة
    explanation:
      en: In Fussilat, verse 44, it is read between a hamzah and an alif.
      ar: تُنطق في الآية 44 بين الهمزة والألف.
