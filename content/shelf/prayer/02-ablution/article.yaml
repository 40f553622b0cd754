layout: steps
passages:
  - '5:6'
books: [bukhari, muslim, abu-dawud]
keywords: [wudhu, wuzu, وضو]
