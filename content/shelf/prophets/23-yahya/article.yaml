layout: page
passages:
  - '19:7-15'
  - '3:38-39'
  - '21:90'
  - '6:85'
books: [tirmidhi, bukhari]
keywords: [John, Yahia]
