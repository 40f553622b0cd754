import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { selectRecordingDraft, setRecordingDraft, useHomeworkStore } from '../store/homework';
import { getAccountDirectory, useUserStore } from '../store/session';
import { enqueueWrite } from '../store/writeQueue';
import { showErrorToast } from '../utils/errorMessages';
import { UPLOAD_LANE_FIELDS } from './recordings';

function createUpload(id, assignment, durationMs) {
  return {
    ...UPLOAD_LANE_FIELDS,
    id,
    method: 'PUT',
    path: `/recordings/${id}`,
    body: { assignmentId: assignment.id, durationMs: Math.round(durationMs) },
    file: { path: `${getAccountDirectory(useUserStore.getState().user)}/recordings/${id}.m4a` },
    assignment,
  };
}

async function replaceDraft(files, assignmentId, draft) {
  const previousDraft = selectRecordingDraft(useHomeworkStore.getState(), assignmentId);
  setRecordingDraft(assignmentId, draft);
  if (previousDraft) await files.removeFile(previousDraft.file.path);
}

export function useRecordingDraft(assignmentId) {
  return useHomeworkStore((state) => selectRecordingDraft(state, assignmentId));
}

/** Takes the recorder's `{ uri, durationMs }`, and keeps a copy that survives a restart. */
export function useSaveDraftMutation(assignment) {
  const { files, identifiers } = useServices();
  return useMutation({
    async mutationFn({ uri, durationMs }) {
      const draft = createUpload(identifiers.createId(), assignment, durationMs);
      await files.importFile(uri, draft.file.path);
      await replaceDraft(files, assignment.id, draft);
    },
    onError: showErrorToast,
  });
}

export function useDiscardDraftMutation(draft) {
  const { files } = useServices();
  return useMutation({ mutationFn: () => replaceDraft(files, draft.assignment.id, null) });
}

export function sendDraft(draft) {
  enqueueWrite(draft);
  setRecordingDraft(draft.assignment.id, null);
}
