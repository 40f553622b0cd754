layout: page
passages:
  - '68:4'
  - '3:159'
books: [bukhari, muslim, tirmidhi, ibn-sad]
keywords: [Malik]
