layout: page
passages:
  - '12:3-101'
keywords: [Joseph, Yousuf, Youssef]
