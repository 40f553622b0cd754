layout: page
passages:
  - '20:25-48'
  - '28:33-35'
  - '19:53'
  - '10:87'
  - '7:142-151'
  - '20:70'
  - '20:83-98'
  - '37:114-122'
books: [bukhari, muslim]
keywords: [Aaron, Haroon]
