layout: page
passages:
  - '3:195'
  - '48:18'
books: [ibn-hisham, ibn-sad, tirmidhi]
keywords: [Nusaiba, Umm Umarah]
