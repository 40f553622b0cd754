import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HomeworkField } from '../../components/homework/editor/HomeworkField';
import { AppText, Button, ButtonRow, Header, Screen } from '../../components/kit';
import { EditableCorrectionList } from '../../components/reports/EditableCorrectionList';
import { ReportFields } from '../../components/reports/ReportFields';
import { ReportLoader } from '../../components/reports/ReportLoader';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { getFormFieldError } from '../../hooks/useForm';
import { useServices } from '../../services/ServicesContext';

/** Repeats the first error beside the submit button, because its field may be scrolled away. */
function FirstError({ form }) {
  const message = getFormFieldError(form, Object.keys(form.errors)[0]);
  if (!message) return null;
  return (
    <AppText isCentered variant="captionStrong" color="danger">
      {message}
    </AppText>
  );
}

function ReportEditor({ lesson, report, subtitle }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const form = useReportForm(lesson.id, report, () => {
    haptics.signalSuccess();
    navigation.popTo('LessonReport', { lessonId: lesson.id });
  });

  const footer = (
    <>
      <FirstError form={form} />
      <ButtonRow>
        <Button variant="text" label={t('editor.later')} onPress={() => navigation.goBack()} />
        <Button
          label={t(report.submittedAt ? 'common:save' : 'editor.send')}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen header={<Header title={t('report.title')} subtitle={subtitle} />} footer={footer}>
      <ReportFields form={form} />
      <HomeworkField form={form} lesson={lesson} report={report} />
      <EditableCorrectionList lesson={lesson} report={report} />
    </Screen>
  );
}

export function LessonReportEditorScreen({ route: { params } }) {
  return (
    <ReportLoader key={params.lessonId} lessonId={params.lessonId}>
      {(props) => <ReportEditor {...props} />}
    </ReportLoader>
  );
}
