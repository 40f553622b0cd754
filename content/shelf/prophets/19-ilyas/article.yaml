layout: page
passages:
  - '37:123-132'
  - '6:85-90'
keywords: [Elijah, Elias]
