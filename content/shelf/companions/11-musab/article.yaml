layout: page
passages:
  - '33:23'
  - '16:125'
books: [bukhari, ibn-hisham, ibn-sad]
keywords: [Umayr]
