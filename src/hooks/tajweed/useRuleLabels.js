import { LETTER_CHARACTERS } from '@rehal/domain/tajweed/alphabet';
import { getAppliedRule } from '@rehal/domain/tajweed/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

function createRuleLabels(t) {
  const getLetterName = (letterId) => t(`letters.${letterId}`);
  /** "2 counts" or "4 or 5 counts". */
  const formatCounts = (counts) => t(`counts.${counts.join('-')}`);

  function formatLetter(letterId) {
    return letterId && `${getLetterName(letterId)} (${LETTER_CHARACTERS[letterId]})`;
  }

  /** Why the rule applies at this span, then how to read it. */
  function explainSpan(span) {
    const reason = t(`causes.${span.cause}`, {
      letter: formatLetter(span.letterId),
      trigger: formatLetter(span.triggerLetterId),
    });
    const { counts } = getAppliedRule(span);
    const instruction = counts
      ? t('maddInstruction', { length: formatCounts(counts) })
      : t(`instructions.${span.ruleId}`);
    return `${reason} ${instruction}`;
  }

  return {
    getRuleName: (ruleId) => t(`rules.${ruleId}`),
    getLetterName,
    formatLetter,
    formatCounts,
    explainSpan,
  };
}

export function useRuleLabels() {
  const { t } = useTranslation('tajweed');
  return useMemo(() => createRuleLabels(t), [t]);
}
