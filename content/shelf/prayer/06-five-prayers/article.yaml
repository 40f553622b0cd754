layout: page
passages:
  - '2:238'
  - '4:101'
books: [bukhari, muslim, tirmidhi]
keywords: [rakah, rakat]
