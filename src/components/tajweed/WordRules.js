import { getAppliedRule } from '@rehal/domain/tajweed/rules';
import { useTranslation } from 'react-i18next';
import { useWordRulesQuery } from '../../data/tajweedSpans';
import { useRuleLabels } from '../../hooks/tajweed/useRuleLabels';
import { AppText, ListCard, ListRow, QueryView } from '../kit';
import { ColorSwatch } from './ColorSwatch';

function RuleList({ wordKey, spans, onOpenUnit }) {
  const { t } = useTranslation('tajweed');
  const { getRuleName, explainSpan } = useRuleLabels();
  if (spans.length === 0) return <AppText color="mutedText">{t('word.noRules')}</AppText>;

  // A rule that occurs twice for the same reason is listed once.
  const spansByExplanation = new Map(spans.map((span) => [explainSpan(span), span]));
  return (
    <ListCard>
      {[...spansByExplanation].map(([explanation, span]) => {
        const { colorGroup, unitId } = getAppliedRule(span);
        const rule = getRuleName(span.ruleId);
        return (
          <ListRow
            key={explanation}
            title={span.wordKey === wordKey ? rule : t('word.fromPreviousWord', { rule })}
            subtitle={explanation}
            leading={<ColorSwatch colorGroup={colorGroup} />}
            onPress={onOpenUnit && (() => onOpenUnit(unitId))}
          />
        );
      })}
    </ListCard>
  );
}

/** Names each rule of a word and says why it applies. `onOpenUnit(unitId)` makes rows buttons. */
export function WordRules({ word: { wordKey }, onOpenUnit }) {
  return (
    <QueryView query={useWordRulesQuery(wordKey)}>
      {(spans) => <RuleList wordKey={wordKey} spans={spans} onOpenUnit={onOpenUnit} />}
    </QueryView>
  );
}
