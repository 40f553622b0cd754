layout: page
passages:
  - '27:15-44'
  - '34:12-13'
  - '38:35-36'
  - '21:81-82'
keywords: [Solomon, Sulaiman, Salomon]
