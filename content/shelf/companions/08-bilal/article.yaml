layout: page
passages:
  - '49:13'
books: [bukhari, abu-dawud, ibn-majah, ibn-hisham, ibn-sad]
keywords: [Rabah, azan]
