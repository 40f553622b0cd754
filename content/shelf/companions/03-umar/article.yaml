layout: page
passages:
  - '20:1-14'
books: [bukhari, ibn-hisham, ibn-sad, tabari]
keywords: [Omar, Khattab]
