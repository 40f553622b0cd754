layout: page
passages:
  - '6:83-90'
  - '38:45-48'
keywords: [Elisha, Alyasa, Ilyasa]
