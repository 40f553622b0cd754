layout: page
passages:
  - '55:1-4'
  - '4:41'
books: [bukhari, muslim, ahmad, ibn-majah, ibn-hisham]
keywords: [Abdullah, Masood]
