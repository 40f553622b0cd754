layout: page
passages:
  - '2:246-251'
  - '38:17-26'
  - '34:10-11'
  - '21:78-80'
  - '17:55'
  - '27:15'
books: [bukhari, muslim]
keywords: [David, Daud, Dawood]
