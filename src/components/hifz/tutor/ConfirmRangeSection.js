import { suggestHeardRange } from '@rehal/domain/hifz/confirmations';
import { getVerseCount, parseVerseKey } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmRangeMutation } from '../../../api/hifz';
import { useHifzLabels } from '../../../hooks/hifz/useHifzLabels';
import { showToast } from '../../../store/toast';
import { showErrorToast } from '../../../utils/errorMessages';
import { Button } from '../../kit';
import { VerseRangeField } from '../../quran/VerseRangeField';
import { SurahGridCard } from '../grid/SurahGridCard';

function listSurahStates(statuses, surah) {
  return Array.from({ length: getVerseCount(surah) }, (_, index) => ({
    verse: index + 1,
    status: statuses?.[index] ?? 'new',
  }));
}

export function ConfirmRangeSection({ learnerId, verseKey, progress, confirmations }) {
  const { t } = useTranslation('hifz');
  const { formatPassage } = useHifzLabels();
  const mutation = useConfirmRangeMutation(learnerId);
  const [range, setRange] = useState(() => suggestHeardRange(verseKey, progress?.streams));
  const { surah, verse } = parseVerseKey(range.lastVerseKey);

  function confirmRange() {
    mutation.mutate(range, {
      onSuccess: () => showToast(t('tutor.confirmed', { range: formatPassage(range) })),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <VerseRangeField label={t('tutor.range')} value={range} onChange={setRange} />
      <Button
        icon="checkmark"
        label={t('tutor.confirm')}
        isLoading={mutation.isPending}
        onPress={confirmRange}
      />
      <SurahGridCard
        surah={surah}
        verse={verse}
        states={listSurahStates(progress?.statusesBySurah[surah], surah)}
        confirmations={confirmations}
      />
    </>
  );
}
