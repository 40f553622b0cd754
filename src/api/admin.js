import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { LESSON_QUERY_ROOTS } from './lessons';
import { downloadServerFile } from './serverFiles';
import { useInvalidatingMutation } from './useInvalidatingMutation';
import { usePagedQuery } from './usePagedQuery';

function useAdminQuery(path) {
  const { api } = useServices();
  return useQuery({ queryKey: ['admin', path], queryFn: () => api.get(`/admin${path}`) });
}

function useAdminMutation(path) {
  return useInvalidatingMutation(['admin', ...LESSON_QUERY_ROOTS], (api, body) =>
    api.post(`/admin${path}`, body),
  );
}

export function useAdminSummaryQuery() {
  return useAdminQuery('/summary');
}

/** `filters` is `{ status, search }`, each optional. */
export function useAdminTutorsQuery(filters) {
  return usePagedQuery({
    queryKey: ['admin', 'tutors', filters],
    path: '/admin/tutors',
    query: filters,
    itemsKey: 'tutors',
    placeholderData: keepPreviousData,
  });
}

export function useAdminTutorQuery(tutorId) {
  return useAdminQuery(`/tutors/${tutorId}`);
}

export function getCertificateFile({ id, certificateMimeType: mimeType }) {
  const [, extension] = mimeType.split('/');
  return {
    apiPath: `/admin/tutors/${id}/certificate`,
    fileName: `certificate.${extension}`,
    mimeType,
  };
}

/** `data` is the URI of a local copy. */
export function useCertificateUriQuery(tutor) {
  const { api, files, identifiers } = useServices();
  const { apiPath, fileName } = getCertificateFile(tutor);
  return useQuery({
    queryKey: ['certificate', apiPath, tutor.certificateStatus],
    async queryFn() {
      // Image caches by URI, so each copy needs its own name.
      const uniqueFileName = `${identifiers.createId()}-${fileName}`;
      const path = await downloadServerFile(
        { api, files },
        { apiPath, fileName: uniqueFileName, directoryName: 'certificate' },
      );
      return (await files.findFile(path)).uri;
    },
    // The next download deletes this copy.
    gcTime: 0,
  });
}

export function useVerificationMutation(tutorId) {
  return useAdminMutation(`/tutors/${tutorId}/verification`);
}

export function useSuspensionMutation(tutorId) {
  return useAdminMutation(`/tutors/${tutorId}/suspension`);
}

export function usePayoutMutation(tutorId) {
  return useAdminMutation(`/tutors/${tutorId}/payouts`);
}

export function useAdminReportsQuery(status) {
  return usePagedQuery({
    queryKey: ['admin', 'problemReports', status],
    path: '/admin/problem-reports',
    query: { status },
    itemsKey: 'problemReports',
  });
}

export function useAdminReportQuery(reportId) {
  return useAdminQuery(`/problem-reports/${reportId}`);
}

export function useResolutionMutation(reportId) {
  return useAdminMutation(`/problem-reports/${reportId}/resolution`);
}
