layout: page
passages:
  - '16:106'
  - '3:169'
books: [ibn-hisham, ibn-sad, ibn-majah, hakim, bukhari]
keywords: [Sumaya]
