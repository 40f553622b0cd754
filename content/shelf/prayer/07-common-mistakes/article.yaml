layout: page
passages:
  - '23:1-2'
books: [bukhari, muslim]
keywords: [sahw]
