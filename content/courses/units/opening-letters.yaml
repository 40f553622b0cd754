title:
  en: The opening letters
  ar: الحروف المقطعة
summary:
  en: Letters that you read by name
  ar: حروف تُقرأ بأسمائها

pages:
  - title:
      en: Say their names
      ar: انطق أسماءها
    text:
      en: Twenty-nine surahs begin with letters that have no vowels. You read them by their names. Only these fourteen letters are used.
      ar: تبدأ تسع وعشرون سورة بحروف بلا حركات، نقرؤها بأسمائها. وهي هذه الحروف الأربعة عشر.
    letters: [alif, hha, ra, sin, sad, tta, ayn, qaf, kaf, lam, mim, nun, ha, ya]

  - title:
      en: Follow the wave
      ar: اتبع علامة المد
    text:
      en: A wavy line means stretch the name for six counts. A letter with no wave gets two counts, and alif is not stretched at all.
      ar: علامة المد فوق الحرف تعني أن نمدّ اسمه ست حركات. وما ليس عليه علامة نمدّه حركتين، إلا الألف فلا مدّ فيها.
    examples:
      - word: '50:1:1'
        rule: madd_lazim
        note:
          en: Qaaaf
          ar: قافْ
      - word: '20:1:1'
        rule: madd_tabii
        note:
          en: Ṭaa, haa
          ar: طا، ها
      - word: '36:1:1'
        rule: madd_lazim
        note:
          en: Yaa, siiin
          ar: يا، سينْ
      - word: '2:1:1'
        rule: madd_lazim
        note:
          en: Alif, laaam, miiim
          ar: ألفْ، لامْ، ميمْ
      - word: '19:1:1'
        rule: madd_lazim
        note:
          en: Kaaaf, haa, yaa, ayyyn, ṣaaad
          ar: كافْ، ها، يا، عينْ، صادْ

exercises:
  - type: quiz
    question:
      en: How do you read the opening letters?
      ar: كيف نقرأ الحروف المقطعة؟
    answer:
      en: By their names
      ar: بأسمائها
    distractors:
      - en: With a fathah on each
        ar: بفتحة على كل حرف
      - en: Silently
        ar: لا ننطقها
    explanation:
      en: They have no vowels, so you say the name of each letter.
      ar: ليس عليها حركات، فننطق اسم كل حرف.
  - type: quiz
    question:
      en: How long is an opening letter with a wavy line?
      ar: كم نمدّ الحرف المقطّع الذي عليه علامة المد؟
    answer:
      en: Six counts
      ar: ست حركات
    distractors:
      - en: Two counts
        ar: حركتين
      - en: One count
        ar: حركة واحدة
    explanation:
      en: On an opening letter, the wave asks for the longest stretch.
      ar: علامة المد على الحرف المقطّع تدل على أطول مد.
  - type: quiz
    question:
      en: Which opening letter is never stretched?
      ar: أي الحروف المقطعة لا يُمدّ؟
    answer:
      en: Alif
      ar: الألف
    distractors:
      - en: Lam
        ar: اللام
      - en: Mim
        ar: الميم
    explanation:
      en: The name “alif” has no long vowel in it.
      ar: ليس في اسم «ألف» حرف مد.
  - { type: matchForm, letters: [kaf, ha, ya, ayn, sad] }
  - { type: matchForm, letters: [lam, mim, sin, tta, hha] }
