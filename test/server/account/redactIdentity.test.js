import assert from 'node:assert/strict';
import { test } from 'node:test';
import { redactIdentity } from '../../../server/services/account/personalData/redactIdentity.js';

const CASES = [
  ['replaces each word of a name, in any case', 'Ali Noor', "ALI's tip. Noor", "…'s tip. …"],
  ['keeps a word that contains the name', 'Ali', 'Lengthen the alif', 'Lengthen the alif'],
  ['replaces an Arabic name with a prefix', 'فاطمة', 'أرسلي لفاطمة', 'أرسلي …'],
  ['ignores punctuation and initials in a name', 'A. (Noor*)', 'A good start', 'A good start'],
  ['replaces an email address', 'Ali', 'Write to tutor@example.com', 'Write to …'],
  ['replaces a phone number', 'Ali', 'Call +44 7700 900123 today', 'Call … today'],
  ['keeps verse ranges and dates', 'Ali', '2:255-257 by 2027-03-01', '2:255-257 by 2027-03-01'],
  ['accepts a user without a name', null, 'Well done', 'Well done'],
];

for (const [title, displayName, text, expected] of CASES) {
  test(`redaction ${title}`, () => assert.equal(redactIdentity(text, displayName), expected));
}
