import { lessonReportSchema } from '@rehal/domain/schemas/lessonReports';
import { useEffect } from 'react';
import { useReportWriter } from '../../api/reports';
import { getReportDraft, setReportDraft } from '../../store/reportDrafts';
import { useForm } from '../useForm';

/** Every edit is kept as a draft on the phone, so the tutor can leave and finish later. */
export function useReportForm(lessonId, report, onQueued) {
  const queueReport = useReportWriter(lessonId);
  const form = useForm({
    schema: lessonReportSchema,
    initialValues: getReportDraft(lessonId) ?? {
      range: report.range,
      grade: report.grade,
      homework: report.homework,
      tutorNote: report.tutorNote ?? '',
      privateNote: report.privateNote ?? '',
    },
    onSubmit(values) {
      queueReport(values);
      setReportDraft(lessonId, undefined);
      onQueued();
    },
  });

  const { values, dirty: isDirty } = form;
  useEffect(() => {
    if (isDirty || getReportDraft(lessonId)) setReportDraft(lessonId, values);
  }, [lessonId, isDirty, values]);

  return form;
}
