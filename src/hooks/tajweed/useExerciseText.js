import { getLetterForms } from '@rehal/domain/courses/letterForms';
import { spellSyllable, NO_SIGN } from '@rehal/domain/courses/readingSigns';
import { LETTER_CHARACTERS } from '@rehal/domain/tajweed/alphabet';
import { useTranslation } from 'react-i18next';
import { isolateText } from '../../utils/joinDetails';
import { useRuleLabels } from './useRuleLabels';

const describeLetter = (letterId) => ({ glyphs: LETTER_CHARACTERS[letterId] });

const DESCRIBERS_BY_TYPE = {
  findRule: ({ ruleId, spans }, { t, getRuleName, explainSpan }) => ({
    prompt: t('exercise.findRule', { rule: getRuleName(ruleId) }),
    explanation: [...new Set(spans.map(explainSpan))].join('\n'),
  }),
  findSign: ({ signId }, { t }) => ({
    prompt: t('exercise.findSign', { sign: t(`signs.${signId}.name`) }),
    explanation: t(`signs.${signId}.hint`),
  }),
  nameRule: ({ span }, { t, getRuleName, explainSpan }) => ({
    prompt: t('exercise.nameRule'),
    explanation: `${getRuleName(span.ruleId)}: ${explainSpan(span)}`,
    describeOption: (ruleId) => ({ label: getRuleName(ruleId) }),
  }),
  countMadd: ({ span }, { t, getRuleName, explainSpan, formatCounts }) => ({
    prompt: t('exercise.countMadd'),
    explanation: `${getRuleName(span.ruleId)}: ${explainSpan(span)}`,
    describeOption: (counts) => ({ label: formatCounts(counts) }),
  }),
  findLetter: ({ answer }, { t, getLetterName, formatLetter }) => ({
    prompt: t('exercise.findLetter', { letter: getLetterName(answer) }),
    sound: { letterId: answer, signId: NO_SIGN },
    explanation: t('exercise.letterAnswer', { letter: formatLetter(answer) }),
    describeOption: describeLetter,
  }),
  matchForm: ({ answer, form }, { t, formatLetter }) => ({
    prompt: t('exercise.matchForm'),
    glyphs: getLetterForms(answer)[form],
    explanation: t('exercise.letterAnswer', { letter: formatLetter(answer) }),
    describeOption: describeLetter,
  }),
  findSyllable: ({ letterId, answer }, { t }) => ({
    prompt: t('exercise.findSyllable', { sign: t(`signs.${answer}.name`) }),
    sound: { letterId, signId: answer },
    explanation: t(`signs.${answer}.hint`),
    describeOption: (signId) => ({ glyphs: spellSyllable(letterId, signId).text }),
  }),
  findPoint: ({ letterId, answer }, { t, getLetterName }) => ({
    prompt: t('exercise.findPoint', { letter: getLetterName(letterId) }),
    glyphs: LETTER_CHARACTERS[letterId],
    explanation: t(`points.${answer}`),
    describeOption: (pointNumber) => ({ label: t(`points.${pointNumber}`) }),
  }),
  quiz: ({ question, explanation }) => ({
    prompt: question,
    explanation,
    describeOption: (label) => ({ label: isolateText(label) }),
  }),
};

/**
 * Returns `{ prompt, explanation }`, with `glyphs` where the question shows a letter and `sound`
 * where its answer can be heard. A choice adds `describeOption(option)`, which gives either a
 * `label` or Arabic `glyphs`.
 */
export function useExerciseText(exercise) {
  const { t } = useTranslation('courses');
  return DESCRIBERS_BY_TYPE[exercise.type](exercise, { t, ...useRuleLabels() });
}
