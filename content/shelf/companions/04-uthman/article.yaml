layout: page
passages:
  - '2:261'
  - '48:18'
books: [bukhari, muslim, tirmidhi, ibn-hisham, ibn-sad]
keywords: [Usman, Othman, Utsman, Affan]
