import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyCorrectionChange,
  calculateCorrectionRate,
  countByCategory,
  getDefaultSeverity,
  mapWordHighlights,
  RECITATION_CATEGORIES,
} from '@rehal/domain/corrections';
import { getSurahRange } from '@rehal/domain/verseKeys';

const MAJOR = { id: 'a', wordKey: '113:2:4', category: 'makhraj', severity: 'major' };
const MINOR = { id: 'b', wordKey: '113:2:4', category: 'sifah', severity: 'minor' };
const EXPECTED_SEVERITIES = {
  makhraj: 'major',
  harakah: 'major',
  sifah: 'minor',
  madd: 'minor',
  ghunnah: 'minor',
  waqf: 'minor',
  memorization: null,
  hesitation: null,
  praise: null,
};

for (const [category, expectedSeverity] of Object.entries(EXPECTED_SEVERITIES)) {
  test(`the default severity of ${category} is ${expectedSeverity}`, () => {
    assert.equal(getDefaultSeverity({ category }), expectedSeverity);
  });
}

test('a mistake in a natural madd is major', () => {
  assert.equal(getDefaultSeverity({ category: 'madd', ruleId: 'madd_tabii' }), 'major');
});

test('a word is highlighted by its most severe correction', () => {
  assert.deepEqual(mapWordHighlights([MAJOR, MINOR]), { '113:2:4': 'major' });
});

test('a resolved correction has no highlight', () => {
  assert.deepEqual(mapWordHighlights([{ ...MAJOR, resolvedAt: '2027-03-01T08:00:00Z' }]), {});
});

test('saving a correction twice adds it once', () => {
  const corrections = [{ saved: MAJOR }, { saved: MAJOR }].reduce(applyCorrectionChange, []);
  assert.deepEqual(corrections, [MAJOR]);
});

test('an update does not restore a removed correction', () => {
  const changes = [{ removedId: 'a' }, { updated: { id: 'a', resolvedAt: null } }];
  assert.deepEqual(changes.reduce(applyCorrectionChange, [MAJOR, MINOR]), [MINOR]);
});

test('the rate excludes praise, memory lapses and words outside the range', () => {
  const corrections = [
    MAJOR,
    MINOR,
    { wordKey: '113:1:1', category: 'praise' },
    { wordKey: '113:1:2', category: 'memorization' },
    { ...MAJOR, wordKey: '114:1:1' },
  ];
  const lesson = { counts: countByCategory(corrections, getSurahRange(113)), wordCount: 25 };
  assert.equal(calculateCorrectionRate(lesson, RECITATION_CATEGORIES), 8);
});
