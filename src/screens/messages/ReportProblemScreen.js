import {
  MAX_PROBLEM_DETAILS_LENGTH,
  PROBLEM_REASONS,
  problemReportSchema,
} from '@rehal/domain/schemas/trust';
import { useTranslation } from 'react-i18next';
import { useReportProblemMutation } from '../../api/problemReports';
import {
  Button,
  EmptyState,
  FormTextField,
  Header,
  ListCard,
  Notice,
  OptionRow,
  Screen,
  Section,
} from '../../components/kit';
import { InvalidFormHint } from '../../components/tutors/InvalidFormHint';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';

// The other reasons describe a lesson.
const PERSON_REASONS = ['conduct', 'safety', 'other'];

/** Takes one of `lessonId`, `threadId` and `userId`. */
export function ReportProblemScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('messages');
  const reportProblem = useReportProblemMutation();
  const form = useForm({
    schema: problemReportSchema,
    initialValues: { ...params, reason: null, details: '' },
    onSubmit: (report) => reportProblem.mutateAsync(report),
  });
  useDiscardGuard(form.values.details !== '' && !reportProblem.isSuccess);
  const header = <Header title={t('report.title')} />;

  if (reportProblem.isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark"
          title={t('report.sentTitle')}
          message={t('report.sentMessage')}
          actionLabel={t('common:done')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <InvalidFormHint form={form} />
      <Button
        label={t('report.submit')}
        isDisabled={!form.values.reason}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Section title={t('report.reason')}>
        <ListCard>
          {(params.lessonId ? PROBLEM_REASONS : PERSON_REASONS).map((reason) => (
            <OptionRow
              key={reason}
              title={t(`report.reasons.${reason}`)}
              isSelected={form.values.reason === reason}
              onPress={() => form.setFieldValue('reason', reason)}
            />
          ))}
        </ListCard>
      </Section>
      <FormTextField
        multiline
        form={form}
        name="details"
        label={t('report.details')}
        lengthLimit={MAX_PROBLEM_DETAILS_LENGTH}
      />
      <Notice
        icon="lock-closed"
        message={t(params.threadId ? 'report.threadPrivacy' : 'report.privacy')}
      />
    </Screen>
  );
}
