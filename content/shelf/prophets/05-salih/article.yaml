layout: page
passages:
  - '7:73-79'
  - '11:61-67'
  - '26:146-157'
  - '27:48-53'
  - '54:27-29'
  - '15:80-84'
books: [bukhari]
keywords: [Saleh, Thamud]
