import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { uploadPickedFile } from './serverFiles';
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
  return useInvalidatingMutation(['lessons'], (api, file) => {
    const path = `/lessons/${lessonId}/files`;
    return uploadPickedFile(api, { method: 'POST', path, body: { name: file.name }, file });
  });
}

export function useDeleteLessonFileMutation(lessonId, fileId) {
  return useInvalidatingMutation(['lessons'], (api) =>
    api.delete(getLessonFilePath(lessonId, fileId)),
  );
}
