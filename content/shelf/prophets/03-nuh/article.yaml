layout: page
passages:
  - '71:1-28'
  - '11:25-49'
  - '29:14-15'
  - '54:11-14'
  - '54:9-10'
  - '23:28-29'
  - '17:3'
keywords: [Noah, Nooh, Noé]
