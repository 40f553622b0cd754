layout: page
passages:
  - '76:8-9'
books: [bukhari, muslim, ibn-hisham, ibn-sad, ibn-al-jawzi]
keywords: [Abi Talib]
