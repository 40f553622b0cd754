# How each letter looks and sounds, for a young child.
alif:
  en: A tall, straight stick. It makes a long “aa”.
  ar: عصا طويلة مستقيمة، تمدّ الفتحة.
ba:
  en: A boat with one dot below. Say “b”, as in ball.
  ar: قارب تحته نقطة واحدة.
ta:
  en: A boat with two dots above. Say a light “t”.
  ar: قارب فوقه نقطتان.
tha:
  en: A boat with three dots above. Say “th”, as in three.
  ar: قارب فوقه ثلاث نقاط. أخرج طرف لسانك قليلًا.
jim:
  en: A dot in its tummy. Say “j”, as in jam.
  ar: في بطنها نقطة.
hha:
  en: No dot at all. Breathe out as if you were misting a window.
  ar: بلا نقطة، وتخرج من وسط الحلق.
kha:
  en: A dot on its head. It sounds like gently clearing your throat.
  ar: فوق رأسها نقطة، وصوتها مفخم.
dal:
  en: It sits on the line. Say a light “d”.
  ar: تجلس على السطر بلا نقطة.
dhal:
  en: A dal with a dot. Say “th”, as in this.
  ar: دال فوقها نقطة. أخرج طرف لسانك قليلًا.
ra:
  en: A little slide. Tap your tongue once for “r”.
  ar: تنزل تحت السطر مثل الزحليقة.
zay:
  en: 'A slide with a dot. Buzz like a bee: “z”.'
  ar: راء فوقها نقطة، وصوتها كطنين النحلة.
sin:
  en: Three little teeth. Say “s”, as in sun.
  ar: لها ثلاث أسنان صغيرة.
shin:
  en: Three teeth and three dots. Say “sh”, as in ship.
  ar: ثلاث أسنان وفوقها ثلاث نقاط.
sad:
  en: A loop and a bowl. Say a big, full “s”.
  ar: حلقة وصحن، وصوتها يملأ الفم.
dad:
  en: A ṣad with a dot. Press the side of your tongue on your back teeth.
  ar: صاد فوقها نقطة. اضغط بجانب لسانك على أضراسك.
tta:
  en: A loop with a stick. Say a big, full “t”.
  ar: حلقة عليها عصا، وصوتها قوي مفخم.
zza:
  en: A stick and a dot. Say a big, full “th”, as in those.
  ar: طاء فوقها نقطة. أخرج طرف لسانك قليلًا.
ayn:
  en: An open mouth. Squeeze the middle of your throat gently.
  ar: تشبه فمًا مفتوحًا، وتخرج من وسط الحلق.
ghayn:
  en: An ayn with a dot. It sounds like a soft gargle.
  ar: عين فوقها نقطة، وصوتها مفخم.
fa:
  en: A round head with one dot. Say “f”, as in fish.
  ar: رأس مستدير فوقه نقطة واحدة.
qaf:
  en: A deep bowl with two dots. Say “k” from far back.
  ar: صحن عميق، وفوق رأسها نقطتان.
kaf:
  en: A chair with a squiggle on it. Say “k”, as in kite.
  ar: تشبه الكرسي، وفي داخلها علامة صغيرة.
lam:
  en: A long hook. Say “l”, as in lemon.
  ar: تشبه صنارة الصيد.
mim:
  en: A small head with a tail. Say “m”, as in moon.
  ar: رأس صغير له ذيل. أطبق شفتيك.
nun:
  en: A bowl with one dot. Say “n”, as in nest.
  ar: صحن فوقه نقطة واحدة.
ha:
  en: A little circle. Say a soft “h”, as in hat.
  ar: دائرة صغيرة، وصوتها خفيف كالنفَس.
waw:
  en: A head and a slide. Round your lips for “w”.
  ar: رأس مستدير وذيل. ضُمّ شفتيك.
ya:
  en: A swimming duck. Say “y”. It gets two dots below when another letter follows.
  ar: تشبه البطة، وتظهر تحتها نقطتان إذا اتصلت بما بعدها.
hamzah:
  en: A tiny letter that often rides on alif. It is the catch in “uh-oh”.
  ar: حرف صغير يجلس كثيرًا فوق الألف.
