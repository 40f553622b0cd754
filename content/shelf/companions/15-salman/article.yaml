layout: page
passages:
  - '29:69'
books: [bukhari, ahmad, ibn-hisham, ibn-sad]
