layout: page
passages:
  - '2:30-38'
  - '7:11-25'
  - '15:28-29'
  - '20:115-123'
  - '4:1'
  - '49:13'
keywords: [Eve, Hawwa]
