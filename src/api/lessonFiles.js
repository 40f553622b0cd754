import { MAX_UPLOAD_BYTE_COUNT } from '@rehal/domain/uploads';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { ApiError } from './ApiError';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export function getLessonFilePath(lessonId, fileId) {
  return `/lessons/${lessonId}/files/${fileId}`;
}

export function useLessonFilesQuery(lessonId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['lessons', 'files', lessonId],
    queryFn: async () => (await api.get(`/lessons/${lessonId}/files`)).files,
  });
}

/** Takes a file from the pickers service. */
export function useUploadLessonFileMutation(lessonId) {
  return useInvalidatingMutation(['lessons'], async (api, { uri, name, size }) => {
    if (size > MAX_UPLOAD_BYTE_COUNT) {
      const message = `size must be at most ${MAX_UPLOAD_BYTE_COUNT}; received ${size}`;
      throw new ApiError({ code: 'payload_too_large', message });
    }
    const path = `/lessons/${lessonId}/files`;
    return api.sendRequest({ method: 'POST', path, body: { name }, file: { uri } });
  });
}

export function useDeleteLessonFileMutation(lessonId, fileId) {
  return useInvalidatingMutation(['lessons'], (api) =>
    api.delete(getLessonFilePath(lessonId, fileId)),
  );
}
