layout: steps
passages:
  - '2:196-203'
  - '22:27-29'
books: [bukhari, muslim, tirmidhi]
keywords: [Haji, Arafat, Mecca, Makkah]
