import { getCorrectionHighlight } from '@rehal/domain/corrections';
import { useWord } from '../../hooks/reports/useWord';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { QuranWord } from '../quran/QuranWord';

export function CorrectedWord({ correction, fontSize }) {
  const word = useWord(correction.wordKey);
  const typography = useQuranTypography({ fontSize, spacing: 1 });
  if (!word) return null;
  const highlight = getCorrectionHighlight(correction);
  return <QuranWord word={word} typography={typography} highlight={highlight} />;
}
