layout: page
passages:
  - '7:85-93'
  - '11:84-95'
  - '26:181-183'
keywords: [Shuaib, Shoaib, Syuaib]
