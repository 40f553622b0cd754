import { getHeardVerses } from '@rehal/domain/hifz/confirmations';
import { isKnown } from '@rehal/domain/hifz/scheduling';
import { clampNumber } from '@rehal/domain/numbers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { AppText, Card, Column, Icon, Row } from '../../kit';
import { StatusLegend } from './StatusLegend';
import { COLUMN_COUNT } from './VerseCell';
import { VerseGrid } from './VerseGrid';

const MAX_ROW_COUNT = 4;

/** Starts one row above the row of `verse`, as far as the surah's ends allow. */
function sliceVisibleStates(states, verse) {
  const lastStartRow = Math.ceil(states.length / COLUMN_COUNT) - MAX_ROW_COUNT;
  const previousRow = Math.floor((verse - 1) / COLUMN_COUNT) - 1;
  const startRow = clampNumber(previousRow, 0, lastStartRow);
  return states.slice(startRow * COLUMN_COUNT, (startRow + MAX_ROW_COUNT) * COLUMN_COUNT);
}

/** The rows of a surah's grid around `verse`. `states` cover the whole surah. */
export function SurahGridCard({ surah, verse, states, confirmations, onPress }) {
  const { t } = useTranslation('hifz');
  const surahName = useVerseLabels().getSurahName(surah);
  const heardVerses = useMemo(() => getHeardVerses(confirmations, surah), [confirmations, surah]);
  const countText = t('countOfTotal', {
    number: states.filter(isKnown).length,
    total: states.length,
  });
  const pressProps = onPress && {
    onPress,
    'aria-label': t('grid.open', { surah: surahName, progress: countText }),
  };
  return (
    <Card {...pressProps}>
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="bodyStrong">{surahName}</AppText>
        </Column>
        <AppText variant="caption" color="mutedText">
          {countText}
        </AppText>
        {onPress && <Icon name="chevron-forward" size="small" color="mutedText" />}
      </Row>
      <VerseGrid states={sliceVisibleStates(states, verse)} heardVerses={heardVerses} />
      <StatusLegend showsHeard={heardVerses.size > 0} />
    </Card>
  );
}
