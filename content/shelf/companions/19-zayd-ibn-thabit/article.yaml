layout: page
passages:
  - '15:9'
  - '9:128'
books: [bukhari, abu-dawud, tirmidhi, ahmad, ibn-sad]
keywords: [Zaid, Thabit]
