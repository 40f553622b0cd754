layout: topics
passages:
  - '2:255'
  - '2:201'
  - '17:24'
  - '20:114'
  - '43:13-14'
books: [bukhari, muslim, abu-dawud, tirmidhi, nasai, ibn-majah, ahmad, hakim, ibn-hibban]
isFeatured: true
keywords: [dua, doa, adhkar, azkar, dhikr, دعاء, أدعية]
