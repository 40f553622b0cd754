layout: page
passages:
  - '4:103'
  - '5:6'
  - '2:144'
books: [bukhari, muslim, abu-dawud]
keywords: [conditions, qibla]
