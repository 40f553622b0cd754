layout: page
passages:
  - '3:42-52'
  - '3:59'
  - '19:16-36'
  - '5:110-117'
  - '4:157-158'
  - '61:6'
keywords: [Jesus, Issa, Mary]
