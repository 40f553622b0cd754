import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../utils/joinDetails';
import { useRuleLabels } from '../tajweed/useRuleLabels';

export function useCorrectionLabels() {
  const { t } = useTranslation('reports');
  const { getLetterName, getRuleName } = useRuleLabels();

  /** "Qalqalah", "Letter: qaf" or "Vowel". */
  function getCorrectionTitle({ category, ruleId, letterId }) {
    if (ruleId) return getRuleName(ruleId);
    if (letterId) return t('letterCorrection', { letter: getLetterName(letterId) });
    return t(`categories.${category}`);
  }

  /** "Small slip · 113:1". */
  function describeCorrection({ severity, resolvedAt, wordKey }) {
    const status = resolvedAt ? t('fixed') : severity && t(`severities.${severity}`);
    return joinLabels([status, getVerseKeyOfWord(wordKey)]);
  }

  return { getCorrectionTitle, describeCorrection };
}
