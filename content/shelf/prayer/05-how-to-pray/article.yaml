layout: steps
passages:
  - '1:1-7'
  - '112:1-4'
books: [bukhari, muslim, abu-dawud, tirmidhi]
keywords: [salah, salat, namaz, shalat, prière, الصلاة, نماز]
