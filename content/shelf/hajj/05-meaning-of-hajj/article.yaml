layout: page
passages:
  - '22:27-29'
  - '22:37'
  - '2:158'
  - '37:102-107'
books: [bukhari, muslim, ahmad]
keywords: [Hajj, الحج]
