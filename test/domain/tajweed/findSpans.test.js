import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { TAJWEED_RULES } from '@rehal/domain/tajweed/rules';
import { listWordSpans } from '../../support/tajweedText.js';

// By family: a title, a word, and every "ruleId/cause" of that family in the word.
const CASES = {
  nun_sakinah: [
    ['nun before a throat letter is clear', '1:7:3', ['izhar/sakin']],
    ['tanwin reaches past its silent alif', '112:4:4', ['izhar/tanwin']],
    ['a saktah prevents idgham', '75:27:2', ['izhar/saktah']],
    ['nun does not merge inside a word', '87:16:4', ['izhar_mutlaq/sakin']],
    ['the opening nun does not merge', '68:1:1', ['izhar_mutlaq/letter_name']],
    ['nun merges into ya with ghunnah', '99:7:1', ['idgham_ghunnah/sakin']],
    ['the name of sin merges into mim', '26:1:1', ['idgham_ghunnah/letter_name']],
    ['nun merges into lam without ghunnah', '112:4:2', ['idgham_no_ghunnah/sakin']],
    ['a small mim counts as tanwin', '80:16:1', ['iqlab/tanwin']],
    ['nun before shin is hidden', '113:3:1', ['ikhfa/sakin']],
    ['the small nun is hidden', '21:88:7', ['ikhfa/sakin']],
    ['tanwin before hamzat al-wasl has no rule', '53:50:3', []],
    ['tanwin at the stop has no rule', '112:1:4', []],
  ],
  mim_sakinah: [
    ['mim before ba is hidden', '105:4:1', ['ikhfa_shafawi/sakin']],
    ['mim merges into mim', '106:4:2', ['idgham_shafawi/sakin']],
    ['mim before waw is clear', '109:6:2', ['izhar_shafawi/sakin']],
  ],
  ghunnah: [
    ['nun with shaddah has ghunnah', '114:1:4', ['ghunnah/shaddah']],
    ['a shaddah on the first letter of a verse is not read', '2:105:1', []],
  ],
  qalqalah: [
    ['a written sukun gives qalqalah', '112:3:2', ['qalqalah/sukun']],
    ['the stop gives qalqalah', '113:1:4', ['qalqalah/stop']],
    ['a merged dal has none', '109:4:5', []],
    ['a stop on fathatan has none', '110:2:7', []],
  ],
  madd: [
    ['a long vowel with no cause is natural', '110:3:6', ['madd_tabii/plain']],
    ['the name of Allah has an unwritten alif', '1:1:2', ['madd_tabii/unwritten']],
    ['hamzah in the same word is muttasil', '110:1:2', ['madd_muttasil/same_word_hamzah']],
    [
      'an unwritten waw can be muttasil',
      '17:7:12',
      ['madd_muttasil/same_word_hamzah', 'madd_badal/after_hamzah'],
    ],
    ['a ha that belongs to its word is muttasil', '69:19:7', ['madd_muttasil/same_word_hamzah']],
    ['hamzah in the next word is munfasil', '108:1:1', ['madd_munfasil/next_word_hamzah']],
    ['the vocative is munfasil alone', '109:1:2', ['madd_munfasil/particle']],
    ['the pronoun ha has silah', '110:3:5', ['madd_silah/pronoun']],
    ['silah lengthens before hamzah', '90:7:4', ['madd_silah/before_hamzah']],
    ['silah drops at the stop', '104:3:4', []],
    ['a maddah on a hamzah is badal', '93:4:1', ['madd_badal/after_hamzah']],
    ['fathatan at the stop is iwad', '100:5:3', ['madd_iwad/tanwin_at_stop']],
    [
      'iwad needs no written alif',
      '56:35:3',
      ['madd_muttasil/same_word_hamzah', 'madd_iwad/tanwin_at_stop'],
    ],
    ['a soft ya before the stop is lin', '106:1:2', ['madd_lin/before_stop']],
    ['a soft waw elsewhere has no madd', '1:4:2', []],
    ['arid outranks badal', '107:6:3', ['madd_muttasil/same_word_hamzah', 'madd_arid/before_stop']],
    ['a shaddah gives lazim', '1:7:9', ['madd_lazim/before_shaddah', 'madd_arid/before_stop']],
    [
      'opening letters are short or lazim',
      '36:1:1',
      ['madd_tabii/opening_short', 'madd_lazim/opening_long'],
    ],
    ['a long vowel before hamzat al-wasl has no madd', '113:4:4', []],
  ],
  tafkhim: [
    ['qaf is heavy', '112:1:1', ['tafkhim_istila/istila']],
    ['a sad read as sin is light', '7:69:22', ['tafkhim_istila/istila']],
    ['ra with fathah is heavy', '1:2:3', ['tafkhim_ra/fathah']],
    ['ra with kasrah is light', '113:2:2', ['tarqiq_ra/kasrah']],
    [
      'the stop makes ra follow the vowel before it',
      '103:2:4',
      ['tafkhim_istila/istila', 'tafkhim_ra/after_dammah'],
    ],
    ['ra at the stop after ya is light', '74:9:4', ['tarqiq_ra/after_ya']],
    ['ra after hamzat al-wasl is heavy', '89:28:1', ['tafkhim_ra/after_wasl']],
    [
      'ra before a heavy letter is heavy',
      '78:21:4',
      ['tafkhim_ra/before_heavy', 'tafkhim_istila/istila'],
    ],
    ['a heavy letter in the next word leaves ra light', '71:1:7', ['tarqiq_ra/after_kasrah']],
    ['ra with imalah is light', '11:41:6', ['tarqiq_ra/imalah']],
    ['ra may stay light where a ya was dropped', '89:4:3', ['tarqiq_ra/either']],
    ['the name of Allah is heavy at the start', '112:2:1', ['tafkhim_lam/name_after_fathah']],
    ['the name of Allah is light after kasrah', '1:2:2', ['tarqiq_lam/name_after_kasrah']],
    ['the name of Allah is light after tanwin', '7:164:8', ['tarqiq_lam/name_after_kasrah']],
    ['a similar word is not the name of Allah', '77:31:6', []],
  ],
  assimilation: [
    ['lam merges into lam', '89:17:2', ['idgham_mutamathilayn/sakin']],
    ['dal merges into ta', '109:4:5', ['idgham_mutajanisayn/sakin']],
    ['tta merges into ta in part', '27:22:5', ['idgham_mutajanisayn/incomplete']],
    ['qaf merges into kaf', '77:20:2', ['idgham_mutaqaribayn/sakin']],
    ['a saktah keeps lam from ra', '83:14:2', []],
    ['the article merges into a sun letter', '112:2:2', ['lam_shamsiyyah/sun_letter']],
    ['the article stays before a moon letter', '113:1:4', []],
  ],
  silent: [
    ['hamzat al-wasl drops inside a verse', '1:2:4', ['hamzat_wasl/joined']],
    ['the article starts with fathah', '1:2:1', ['hamzat_wasl/start_fathah']],
    ['a verb starts with kasrah', '96:1:1', ['hamzat_wasl/start_kasrah']],
    ['a verb with dammah starts with dammah', '50:34:1', ['hamzat_wasl/start_dammah']],
    ['a round zero silences its letter', '106:3:1', ['silent_letter/never_read']],
    ['an oval zero silences an alif inside a verse', '109:4:2', ['silent_letter/read_at_stop']],
    ['an oval zero leaves the alif at the stop', '76:15:8', []],
  ],
};

for (const [family, cases] of Object.entries(CASES)) {
  describe(family, () => {
    for (const [title, wordKey, expectedSpans] of cases) {
      test(`${title} (${wordKey})`, () => {
        const spans = listWordSpans(wordKey)
          .filter(({ ruleId }) => TAJWEED_RULES[ruleId].family === family)
          .map(({ ruleId, cause }) => `${ruleId}/${cause}`);
        assert.deepEqual(spans, expectedSpans);
      });
    }
  });
}

test('a rule between two words names the letter that triggers it', () => {
  const [{ letter, trigger }] = listWordSpans('113:3:1');
  assert.deepEqual([letter.id, trigger.id, trigger.wordKey], ['nun', 'shin', '113:3:2']);
});
