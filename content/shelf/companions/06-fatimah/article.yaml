layout: page
passages:
  - '33:35'
books: [bukhari, muslim, abu-dawud, tirmidhi, nasai, ahmad]
keywords: [Zahra]
