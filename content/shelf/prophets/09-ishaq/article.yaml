layout: page
passages:
  - '11:69-73'
  - '51:24-30'
  - '15:51-56'
  - '14:39'
  - '37:112-113'
  - '21:72-73'
  - '38:45-47'
  - '2:133'
  - '12:38'
  - '2:136'
books: [bukhari]
keywords: [Isaac, Ishak]
