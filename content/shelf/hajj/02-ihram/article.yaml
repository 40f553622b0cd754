layout: page
passages:
  - '2:196-197'
books: [bukhari, muslim]
keywords: [meeqat]
