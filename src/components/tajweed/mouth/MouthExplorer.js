import { ARTICULATION_POINTS, POINT_NUMBERS } from '@rehal/domain/courses/articulationPoints';
import { NO_SIGN } from '@rehal/domain/courses/readingSigns';
import { useTranslation } from 'react-i18next';
import { useSampleWordsQuery } from '../../../data/courses';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import { getSelectedValue } from '../../../hooks/tajweed/useStudySelection';
import { ListCard, ListRow } from '../../kit';
import { SampleWordRow } from '../study/SampleWordRow';
import { MouthDiagram } from './MouthDiagram';

// The long vowels and the ghunnah are heard in a syllable, not in a letter by itself.
const SYLLABLE_SAMPLES = {
  1: [
    { titleLetterId: 'alif', letterId: 'kaf', signId: 'longAlif' },
    { titleLetterId: 'waw', letterId: 'ayn', signId: 'longWaw' },
    { titleLetterId: 'ya', letterId: 'fa', signId: 'longYa' },
  ],
  17: [
    { letterId: 'nun', signId: 'shaddah' },
    { letterId: 'mim', signId: 'shaddah' },
  ],
};

function PointSample({ letterId, titleLetterId = letterId, signId = NO_SIGN }) {
  const { formatLetter } = useRuleLabels();
  const words = useSampleWordsQuery(signId).data;
  return words && <SampleWordRow title={formatLetter(titleLetterId)} word={words[letterId]} />;
}

/** The diagram, above the description and the sample words of its selected point. */
export function MouthExplorer({ initialPointNumber = 1, selection }) {
  const { t } = useTranslation('courses');
  const pointedNumber = POINT_NUMBERS.find(
    (number) => String(number) === getSelectedValue(selection, 'point'),
  );
  const pointNumber = pointedNumber ?? initialPointNumber;
  const { area, letterIds } = ARTICULATION_POINTS[pointNumber];
  const samples = SYLLABLE_SAMPLES[pointNumber] ?? letterIds.map((letterId) => ({ letterId }));
  return (
    <>
      <MouthDiagram
        selectedNumber={pointNumber}
        selectedRef={pointedNumber && selection.itemRef}
        onSelect={(number) => selection.selectItem(`point:${number}`)}
      />
      <ListCard>
        <ListRow
          aria-live="polite"
          title={t(`points.${pointNumber}`)}
          subtitle={t('mouth.position', {
            area: t(`areas.${area}`),
            number: pointNumber,
            total: POINT_NUMBERS.length,
          })}
        />
        {samples.map((sample) => (
          <PointSample key={sample.letterId} {...sample} />
        ))}
      </ListCard>
    </>
  );
}
