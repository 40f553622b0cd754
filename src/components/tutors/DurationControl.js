import { getLessonPrice, LESSON_DURATIONS } from '@rehal/domain/marketplace/tutors';
import { useTranslation } from 'react-i18next';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { joinDetails } from '../../utils/joinDetails';
import { SegmentedControl } from '../kit';

// A third of a narrow phone's width.
const MAX_ONE_LINE_LABEL_LENGTH = 10;

export function DurationControl({ tutor, ...controlProps }) {
  const { t } = useTranslation('tutors');
  const { formatPrice } = useTutorLabels();
  const listDetails = (durationMin) => [
    t('common:duration.minutes', { minutes: durationMin }),
    formatPrice(getLessonPrice(tutor, { durationMin }), tutor.currency),
  ];
  const needsTwoLines = LESSON_DURATIONS.some(
    (durationMin) => listDetails(durationMin).join('').length > MAX_ONE_LINE_LABEL_LENGTH,
  );
  const options = LESSON_DURATIONS.map((value) => ({
    value,
    label: needsTwoLines ? listDetails(value).join('\n') : joinDetails(listDetails(value)),
  }));
  return <SegmentedControl label={t('profile.duration')} options={options} {...controlProps} />;
}
