layout: page
passages:
  - '19:56-58'
  - '21:85-86'
  - '40:78'
books: [bukhari, muslim]
keywords: [Enoch, Idrees]
