layout: page
passages:
  - '59:9'
  - '3:92'
books: [bukhari, muslim, tirmidhi, ibn-sad, ibn-al-jawzi]
keywords: [Abdurrahman, Abdul Rahman, Awf]
