layout: page
passages:
  - '19:16-21'
books: [bukhari, ahmad, tirmidhi, ibn-hisham]
keywords: [Jaffar]
