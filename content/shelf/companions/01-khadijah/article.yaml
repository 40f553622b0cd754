layout: page
passages:
  - '96:1-5'
  - '93:6-8'
books: [bukhari, muslim, ahmad, ibn-hisham]
keywords: [Khuwaylid]
