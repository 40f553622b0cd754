import { useNavigation } from '@react-navigation/native';
import { listVerseStates } from '@rehal/domain/hifz/records';
import { useHifzFeedback } from '../../../hooks/hifz/useHifzFeedback';
import { useHifzSource } from '../../../hooks/hifz/useHifzRecords';
import { SurahGridCard } from './SurahGridCard';

export function CurrentSurahCard({ surah, verse }) {
  const { navigate } = useNavigation();
  const states = listVerseStates(useHifzSource(), { surah });
  const { confirmations } = useHifzFeedback();
  return (
    <SurahGridCard
      surah={surah}
      verse={verse}
      states={states}
      confirmations={confirmations}
      onPress={() => navigate('HifzSurah', { surah, verse })}
    />
  );
}
