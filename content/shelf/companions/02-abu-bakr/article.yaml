layout: page
passages:
  - '9:40'
  - '24:22'
  - '3:144'
books: [bukhari, muslim, tirmidhi, ibn-hisham]
keywords: [Abubakar, Siddiq]
