import { useTranslation } from 'react-i18next';
import { Field, SegmentedControl } from '../kit';

/** Sets the field `isChild` of `form`. */
export function ChildQuestion({ form }) {
  const { t } = useTranslation('lessons');
  const options = [
    { value: true, label: t('learners.child') },
    { value: false, label: t('learners.adult') },
  ];
  return (
    <Field label={t('learners.childQuestion')} hint={t('learners.childHint')}>
      <SegmentedControl
        label={t('learners.childQuestion')}
        options={options}
        value={form.values.isChild}
        onChange={(isChild) => form.setFieldValue('isChild', isChild)}
      />
    </Field>
  );
}
