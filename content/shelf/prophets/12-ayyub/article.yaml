layout: page
passages:
  - '21:83-84'
  - '38:41-44'
  - '6:84'
  - '4:163'
books: [bukhari, tirmidhi, muslim]
keywords: [Job, Ayub, Ayoub]
