layout: steps
passages:
  - '2:125'
  - '2:158'
  - '2:201'
books: [bukhari, muslim, abu-dawud]
keywords: [Omra, Mecca, Makkah, Kabah, Kaabah]
