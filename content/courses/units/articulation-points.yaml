title:
  en: Articulation points
  ar: مخارج الحروف
summary:
  en: The 17 places where letters are made
  ar: المخارج السبعة عشر

pages:
  - title:
      en: The open space
      ar: الجوف
    text:
      en: 'Every letter has a point where it is made, its makhraj. To find it, say “a” and then the letter with no vowel, and feel where the sound stops. The three long vowels never stop: they flow through the open mouth and throat.'
      ar: لكل حرف مخرج. ولمعرفته سكّن الحرف وأدخل عليه همزة، فحيث انقطع الصوت فهو مخرجه. أما حروف المد الثلاثة فتجري في الجوف، وهو خلاء الحلق والفم.
    point: 1

  - title:
      en: The throat
      ar: الحلق
    text:
      en: Six letters come from three points in the throat. Tap each pair, from the deepest upwards, and listen to the difference.
      ar: في الحلق ثلاثة مخارج لستة أحرف. المس كل مخرج من أقصى الحلق إلى أدناه، واستمع إلى الفرق.
    point: 2

  - title:
      en: The back, middle and side of the tongue
      ar: أقصى اللسان ووسطه وحافته
    text:
      en: Qaf is made furthest back, with kaf just in front of it. Jim, shin and ya use the middle of the tongue, and ḍad uses its side.
      ar: القاف من أقصى اللسان، والكاف أمامها قليلًا. والجيم والشين والياء من وسطه، والضاد من حافته.
    point: 5

  - title:
      en: The front of the tongue
      ar: طرف اللسان
    text:
      en: Twelve letters are made close together here. Lam, nun and ra touch the gum. Then three groups of three move forwards to the teeth.
      ar: 'تتقارب هنا مخارج اثني عشر حرفًا: اللام والنون والراء عند اللثة، ثم ثلاث مجموعات ثلاثية عند الثنايا.'
    point: 12

  - title:
      en: The lips and the nose
      ar: الشفتان والخيشوم
    text:
      en: Fa uses the lower lip and the upper teeth. Ba and mim close the lips, and waw rounds them. The nose makes no letter, only the hum of nun and mim.
      ar: الفاء من بطن الشفة السفلى مع الثنايا العليا. والباء والميم بإطباق الشفتين، والواو بضمهما. والخيشوم مخرج الغنة في النون والميم.
    point: 16

exercises:
  - { type: findPoint, letters: [hamzah, ha, ayn, hha, ghayn, kha] }
  - { type: findPoint, letters: [qaf, kaf] }
  - { type: findPoint, letters: [jim, shin, dad] }
  - { type: findPoint, letters: [tta, dal, ta, sad, sin, zay, zza, dhal, tha] }
  - { type: findPoint, letters: [fa, ba] }
