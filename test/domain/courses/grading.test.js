import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isResponseCorrect, updateResponse } from '@rehal/domain/courses/exercises';

const SEARCH = { answerWordKeys: ['106:4:2', '106:4:5'], optionalWordKeys: ['106:4:3'] };
const CHOICE = { options: ['izhar', 'ikhfa'], answer: 'ikhfa' };

const RESPONSES = [
  ['every answer word, in any order', ['106:4:5', '106:4:2'], true],
  ['the word that triggers the rule as well', ['106:4:2', '106:4:3', '106:4:5'], true],
  ['a missed word', ['106:4:2'], false],
  ['an unrelated word', ['106:4:1', '106:4:2', '106:4:5'], false],
];

for (const [title, response, isExpectedCorrect] of RESPONSES) {
  test(`a search with ${title} is ${isExpectedCorrect ? 'correct' : 'incorrect'}`, () => {
    assert.equal(isResponseCorrect(SEARCH, response), isExpectedCorrect);
  });
}

test('choosing a word again removes it from a search', () => {
  assert.deepEqual(updateResponse(SEARCH, ['106:4:1', '106:4:2'], '106:4:1'), ['106:4:2']);
});

test('choosing another option replaces the choice', () => {
  assert.deepEqual(updateResponse(CHOICE, ['izhar'], 'ikhfa'), ['ikhfa']);
});
