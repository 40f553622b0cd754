import { availabilitySchema } from '@rehal/domain/schemas/tutors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveAvailabilityMutation } from '../../../api/tutorProfile';
import { useCloseWhenSaved } from '../../../hooks/useCloseWhenSaved';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useForm } from '../../../hooks/useForm';
import { Header, Screen, SegmentedControl } from '../../kit';
import { SubmitFooter } from '../SubmitFooter';
import { AffectedLessons } from './AffectedLessons';
import { BlockedDatesField } from './BlockedDatesField';
import { BookingRuleFields } from './BookingRuleFields';
import { WeeklyHoursFields } from './WeeklyHoursFields';

const SECTIONS = { hours: WeeklyHoursFields, blocked: BlockedDatesField, rules: BookingRuleFields };

export function AvailabilityEditor({ availability }) {
  const { t } = useTranslation('teaching');
  const [section, setSection] = useState('hours');
  const saveAvailability = useSaveAvailabilityMutation();
  const form = useForm({
    schema: availabilitySchema,
    initialValues: availability,
    onSubmit: (values) => saveAvailability.mutateAsync(values),
  });
  const affectedLessons = saveAvailability.data?.affectedLessons ?? [];
  useDiscardGuard(form.dirty && !saveAvailability.isSuccess);
  useCloseWhenSaved(
    saveAvailability.isSuccess && affectedLessons.length === 0,
    t('availability.saved'),
  );
  if (affectedLessons.length > 0) return <AffectedLessons lessons={affectedLessons} />;

  const SectionFields = SECTIONS[section];
  return (
    <Screen
      header={<Header title={t('availability.title')} />}
      footer={<SubmitFooter form={form} />}
    >
      <SegmentedControl
        label={t('availability.title')}
        options={Object.keys(SECTIONS).map((value) => ({
          value,
          label: t(`availability.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <SectionFields form={form} />
    </Screen>
  );
}
