layout: page
passages:
  - '37:139-148'
  - '21:87-88'
  - '10:98'
  - '68:48-50'
books: [tirmidhi, bukhari]
keywords: [Jonah, Jonas, Younus, whale]
