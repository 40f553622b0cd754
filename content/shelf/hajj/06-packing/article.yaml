layout: page
passages:
  - '2:197'
books: [ahmad, ibn-majah]
keywords: [Hajj, luggage]
