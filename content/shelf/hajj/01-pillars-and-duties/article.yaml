layout: page
passages:
  - '3:96-97'
  - '2:196-197'
books: [bukhari, muslim, tirmidhi]
keywords: [Hajj, الحج]
