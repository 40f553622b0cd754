layout: page
passages:
  - '14:37-39'
  - '37:100-111'
  - '2:125-129'
  - '19:54-55'
  - '2:158'
  - '21:85-86'
books: [bukhari]
keywords: [Ishmael, Ismael, Hagar]
