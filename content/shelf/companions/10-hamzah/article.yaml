layout: page
passages:
  - '33:23'
books: [bukhari, hakim, ibn-hisham, ibn-sad]
