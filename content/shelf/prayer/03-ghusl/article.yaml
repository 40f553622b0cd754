layout: page
passages:
  - '5:6'
books: [bukhari, muslim]
keywords: [shower, mandi]
