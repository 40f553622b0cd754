layout: page
passages:
  - '12:4-18'
  - '12:63-68'
  - '12:80-87'
  - '12:93-100'
  - '2:132-133'
keywords: [Jacob, Yakub, Yaqoob]
