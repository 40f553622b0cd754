import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/errorMessages';
import { useVerseLabels } from '../useVerseLabels';
import { useCorrectionLabels } from './useCorrectionLabels';

/** Returns `shareReport(heading, report)`. The private note is never shared. */
export function useShareReport() {
  const { t } = useTranslation('reports');
  const { sharing } = useServices();
  const { formatVerseRange } = useVerseLabels();
  const { getCorrectionTitle, describeCorrection } = useCorrectionLabels();

  return (heading, { range, grade, tutorNote, corrections }) => {
    const lines = [
      heading,
      range && formatVerseRange(range),
      grade && t(`grades.${grade}`),
      tutorNote,
      ...corrections.map((item) => `• ${getCorrectionTitle(item)} (${describeCorrection(item)})`),
    ];
    sharing.shareText(lines.filter(Boolean).join('\n')).catch(showErrorToast);
  };
}
