title:
  en: Long and soft vowels
  ar: حروف المد واللين
summary:
  en: Stretching with alif, waw and ya
  ar: المد بالألف والواو والياء

pages:
  - title:
      en: Alif makes “aa”
      ar: المد بالألف
    text:
      en: An alif after a fathah stretches it. Count one, two.
      ar: 'الألف بعد الفتحة تمدّ صوتها. عُدّ: واحد، اثنان.'
    sign: longAlif

  - title:
      en: Ya makes “ii”
      ar: المد بالياء
    text:
      en: A ya with no mark, after a kasrah, stretches it for two counts.
      ar: الياء الخالية من الحركة بعد الكسرة تمدّ صوتها حركتين.
    sign: longYa

  - title:
      en: Waw makes “uu”
      ar: المد بالواو
    text:
      en: A waw with no mark, after a dammah, stretches it for two counts.
      ar: الواو الخالية من الحركة بعد الضمة تمدّ صوتها حركتين.
    sign: longWaw

  - title:
      en: The soft “ay”
      ar: الياء اللينة
    text:
      en: A ya with a little hook above it is resting. After a fathah it makes a soft “ay”. Glide through it without stretching.
      ar: الياء الساكنة بعد الفتحة حرف لين. انطقها بسهولة دون مد.
    sign: softYa

  - title:
      en: The soft “aw”
      ar: الواو اللينة
    text:
      en: After a fathah, a resting waw makes a soft “aw”.
      ar: الواو الساكنة بعد الفتحة حرف لين أيضًا.
    sign: softWaw

exercises:
  - { type: findSyllable, signs: [longAlif], options: [fathah, longAlif, longYa, longWaw] }
  - { type: findSyllable, signs: [longYa, longWaw], options: [longYa, longWaw, softYa, softWaw] }
  - { type: findSyllable, signs: [softYa, softWaw], options: [longYa, longWaw, softYa, softWaw] }
  - { type: findSign, signs: [longYa, longWaw] }
  - { type: findSign, signs: [softYa, softWaw] }
