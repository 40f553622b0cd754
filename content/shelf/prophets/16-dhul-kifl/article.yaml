layout: page
passages:
  - '21:85-86'
  - '38:45-48'
  - '40:78'
keywords: [Zulkifl, Dhulkifl, Zulkifli]
