layout: steps
passages:
  - '5:6'
books: [bukhari, muslim]
keywords: [tayamum]
