layout: page
passages:
  - '93:1-11'
  - '96:1-5'
  - '26:214'
  - '17:1'
  - '9:40'
  - '3:159'
  - '9:128'
  - '68:4'
  - '110:1-3'
  - '5:3'
  - '33:21'
  - '33:40'
  - '21:107'
books: [bukhari, muslim, ibn-hisham]
keywords: [Mohammed, Mohamed, Ahmad, sirah, seerah]
