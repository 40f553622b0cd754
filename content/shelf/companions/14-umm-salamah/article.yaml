layout: page
passages:
  - '2:156'
  - '3:195'
books: [bukhari, muslim, tirmidhi, ibn-hisham]
