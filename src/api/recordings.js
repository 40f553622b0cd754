import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { enqueueWrite, removeWrite, UPLOAD_LANE, useWriteQueueStore } from '../store/writeQueue';
import { CORRECTIONS_QUERY_KEY } from './corrections';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export const UPLOAD_LANE_FIELDS = { lane: UPLOAD_LANE, staleQueryKeys: [['lessons']] };

export function useRecordingQuery(recordingId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...CORRECTIONS_QUERY_KEY, 'recording', recordingId],
    queryFn: async () => (await api.get(`/recordings/${recordingId}`)).recording,
  });
}

/** The uploads that are still on the phone. Each has its `assignment`, and an `errorCode` if refused. */
export function useUnsentRecordings() {
  const { writes, rejectedUploads } = useWriteQueueStore();
  return [...rejectedUploads, ...writes].filter((write) => write.assignment);
}

export function useUnsentRecording(assignmentId) {
  return useUnsentRecordings().find(({ assignment }) => assignment.id === assignmentId);
}

/** `data` is `{ uri }`, or null when the upload's file is missing. */
export function useUploadFileQuery({ file }) {
  const { files } = useServices();
  return useQuery({
    queryKey: ['uploadFile', file.path],
    queryFn: () => files.findFile(file.path),
    staleTime: Infinity,
  });
}

export function useDiscardUploadMutation(upload) {
  const { files, identifiers } = useServices();
  return useMutation({
    async mutationFn() {
      removeWrite(upload.id);
      // The upload may be in progress, or may have arrived without its response.
      const id = identifiers.createId();
      enqueueWrite({ ...UPLOAD_LANE_FIELDS, id, method: 'DELETE', path: upload.path });
      await files.removeFile(upload.file.path);
    },
  });
}

export function useDeleteRecordingMutation(recordingId) {
  return useInvalidatingMutation(['lessons'], (api) => api.delete(`/recordings/${recordingId}`));
}

/** Takes `{ verdict, replyText, voice }`, where `voice` is the recorder's result or null. */
export function useReviewMutation(recordingId) {
  return useInvalidatingMutation(
    ['lessons', ...CORRECTIONS_QUERY_KEY],
    (api, { voice, ...review }) =>
      api.sendRequest({
        method: 'POST',
        path: `/recordings/${recordingId}/review`,
        body: voice ? { ...review, replyDurationMs: Math.round(voice.durationMs) } : review,
        file: voice && { uri: voice.uri },
      }),
  );
}
