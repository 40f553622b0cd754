import { useTranslation } from 'react-i18next';

export function useReportLabels() {
  const { t } = useTranslation('admin');
  return {
    getPersonName: ({ displayName }) => displayName ?? t('lessons:deletedAccount'),
    // The server opens reports with a reason of its own, which users cannot choose.
    getReasonLabel: (reason) =>
      t([`messages:report.reasons.${reason}`, `reports.reasons.${reason}`]),
  };
}
