import { getCorrectionUnitId } from '@rehal/domain/homework/weakPoints';
import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SegmentedControl } from '../../kit';
import { RecordAndCompare } from '../../tajweed/RecordAndCompare';
import { UnitLink } from '../UnitLink';
import { CorrectionCard } from './CorrectionCard';

const SCOPES = ['word', 'verse'];

/** One correction: hear the reciter, record, compare, and open the unit of its rule. */
export function CorrectionPractice({ correction }) {
  const { t } = useTranslation('homework');
  const [scope, setScope] = useState('word');
  const { learnerId, wordKey } = correction;
  const verseKey = getVerseKeyOfWord(wordKey);
  const passages = {
    word: { wordKey },
    verse: { firstVerseKey: verseKey, lastVerseKey: verseKey },
  };
  const unitId = getCorrectionUnitId(correction);
  return (
    <>
      <SegmentedControl
        label={t('practice.title')}
        options={SCOPES.map((value) => ({ value, label: t(`practice.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <CorrectionCard correction={correction} showsVerse={scope === 'verse'} />
      <RecordAndCompare passage={passages[scope]} />
      {unitId && (
        <ListCard>
          <UnitLink learnerId={learnerId} unitId={unitId} title={t('practice.studyRule')} />
        </ListCard>
      )}
    </>
  );
}
