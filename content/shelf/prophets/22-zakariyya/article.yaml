layout: page
passages:
  - '3:35-44'
  - '19:2-11'
  - '21:89-90'
books: [muslim]
keywords: [Zechariah, Zakaria, Zakariya]
