layout: page
passages:
  - '28:3-35'
  - '20:9-48'
  - '20:57-73'
  - '26:18-29'
  - '26:52-67'
  - '7:142-145'
  - '18:65-70'
keywords: [Moses, Moussa, Moïse]
