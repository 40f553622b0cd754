// The classical exceptions that the spelling does not show, by word key.

/** Written with sad and read with sin. The same mark in 52:37 leaves sad the preferred reading. */
export const SAD_READ_AS_SIN_WORD_KEYS = ['2:245:14', '7:69:22'];

/** A long waw is read after the sin, although the text has no character for it. */
export const UNWRITTEN_WAW_WORD_KEY = '17:7:12';

/** A ya was dropped after the final ra, so a stop may keep the ra light. */
export const DROPPED_YA_WORD_KEYS = [
  '54:16:4',
  '54:18:6',
  '54:21:4',
  '54:30:4',
  '54:37:9',
  '54:39:3',
  '89:4:3',
];
