layout: page
passages:
  - '60:8'
books: [bukhari, muslim, ibn-hisham, ibn-sad, ibn-al-jawzi]
