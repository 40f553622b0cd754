layout: page
passages:
  - '24:11'
  - '5:6'
  - '20:114'
books: [bukhari, muslim, abu-dawud, tirmidhi, ibn-sad]
keywords: [Ayesha, Aicha, Aisyah]
