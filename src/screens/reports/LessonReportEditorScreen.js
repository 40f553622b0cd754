import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HomeworkField } from '../../components/homework/editor/HomeworkField';
import { Button, ButtonRow, Header, Screen } from '../../components/kit';
import { EditableCorrectionList } from '../../components/reports/EditableCorrectionList';
import { ReportFields } from '../../components/reports/ReportFields';
import { ReportLoader } from '../../components/reports/ReportLoader';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { useServices } from '../../services/ServicesContext';

function ReportEditor({ lesson, report, subtitle }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const form = useReportForm(lesson.id, report, () => {
    haptics.signalSuccess();
    navigation.popTo('LessonReport', { lessonId: lesson.id });
  });

  const footer = (
    <ButtonRow>
      <Button variant="text" label={t('editor.later')} onPress={() => navigation.goBack()} />
      <Button
        label={t(report.submittedAt ? 'common:save' : 'editor.send')}
        onPress={form.submitForm}
      />
    </ButtonRow>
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
