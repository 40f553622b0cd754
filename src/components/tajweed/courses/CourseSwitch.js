import { COURSE_IDS } from '@rehal/domain/courses/catalog';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../kit';

export function CourseSwitch({ courseId, onChange }) {
  const { t } = useTranslation('courses');
  const options = COURSE_IDS.map((value) => ({ value, label: t(`${value}.title`) }));
  return (
    <SegmentedControl label={t('title')} options={options} value={courseId} onChange={onChange} />
  );
}
