import { CORRECTION_CATEGORIES, PRAISE_CATEGORY } from '@rehal/domain/corrections';
import { TAJWEED_RULE_IDS, TAJWEED_RULES } from '@rehal/domain/tajweed/rules';
import { useTranslation } from 'react-i18next';
import { useWordRulesQuery } from '../../../data/tajweedSpans';
import { useCorrectionLabels } from '../../../hooks/reports/useCorrectionLabels';
import { Chip } from '../../kit';
import { ChipSection } from './ChipSection';

export function CorrectionChoices({ wordKey, corrections, onAdd, onEdit }) {
  const { t } = useTranslation('reports');
  const { getCorrectionTitle } = useCorrectionLabels();
  const { data: spans = [] } = useWordRulesQuery(wordKey);
  // In teaching order, which puts the nasal rules first and the silent letters last.
  const ruleIds = TAJWEED_RULE_IDS.filter((ruleId) => spans.some((span) => span.ruleId === ruleId));

  return (
    <>
      {corrections.length > 0 && (
        <ChipSection isScrollable title={t('panel.marked')}>
          {corrections.map((correction) => (
            <Chip
              key={correction.id}
              icon={correction.resolvedAt ? 'checkmark-done' : 'create-outline'}
              label={getCorrectionTitle(correction)}
              aria-label={t('panel.edit', { title: getCorrectionTitle(correction) })}
              onPress={() => onEdit(correction.id)}
            />
          ))}
        </ChipSection>
      )}
      {ruleIds.length > 0 && (
        <ChipSection isScrollable title={t('panel.rules')}>
          {ruleIds.map((ruleId) => (
            <Chip
              key={ruleId}
              isSelected
              icon="add-circle"
              label={getCorrectionTitle({ ruleId })}
              onPress={() => onAdd({ category: TAJWEED_RULES[ruleId].category, ruleId })}
            />
          ))}
        </ChipSection>
      )}
      <ChipSection title={t(ruleIds.length > 0 ? 'panel.otherCategories' : 'panel.categories')}>
        {CORRECTION_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={category === PRAISE_CATEGORY ? 'star-outline' : undefined}
            label={getCorrectionTitle({ category })}
            onPress={() => onAdd({ category })}
          />
        ))}
      </ChipSection>
    </>
  );
}
