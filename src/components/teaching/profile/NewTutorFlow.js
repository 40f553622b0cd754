import { useTranslation } from 'react-i18next';
import { useNewTutorForm } from '../../../hooks/teaching/useNewTutorForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { AppText, Column, Header, ProgressBar, Screen } from '../../kit';
import { WeeklyHoursFields } from '../availability/WeeklyHoursFields';
import { SubmitFooter } from '../SubmitFooter';
import { AboutFields } from './AboutFields';
import { PriceFields } from './PriceFields';
import { ProfilePreview } from './ProfilePreview';
import { PublishedProfile } from './PublishedProfile';
import { SubjectFields } from './SubjectFields';

const STEP_CONTENTS = {
  about: AboutFields,
  subjects: SubjectFields,
  prices: PriceFields,
  hours: WeeklyHoursFields,
  preview: ProfilePreview,
};

export function NewTutorFlow() {
  const { t } = useTranslation('teaching');
  const { form, step, openPreviousStep, isPublished } = useNewTutorForm();
  useDiscardGuard(form.dirty && !isPublished);
  useHardwareBack(isPublished ? undefined : openPreviousStep);
  if (isPublished) return <PublishedProfile />;

  const StepContent = STEP_CONTENTS[step.name];
  const progressLabel = t('onboarding:progress', { step: step.number, total: step.count });
  return (
    <Screen
      key={step.name}
      header={
        <Header
          title={t('lessons:home.becomeTutor')}
          subtitle={progressLabel}
          onBack={openPreviousStep}
        />
      }
      footer={
        <SubmitFooter form={form} label={t(step.isLast ? 'steps.publish' : 'common:continue')} />
      }
    >
      <ProgressBar label={progressLabel} fraction={step.number / step.count} trackColor="border" />
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t(`steps.${step.name}.title`)}
        </AppText>
        <AppText color="mutedText">{t(`steps.${step.name}.message`)}</AppText>
      </Column>
      <StepContent form={form} />
    </Screen>
  );
}
