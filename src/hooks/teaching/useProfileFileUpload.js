import { useUploadProfileFileMutation } from '../../api/tutorProfile';
import { showErrorToast } from '../../utils/errorMessages';

/** `pickFile` calls the pickers service, and `kind` is "photo" or "certificate". */
export function useProfileFileUpload(kind, pickFile) {
  const uploadFile = useUploadProfileFileMutation(kind);

  async function pickAndUpload() {
    try {
      const file = await pickFile();
      if (file) await uploadFile.mutateAsync(file);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { pickAndUpload, isUploading: uploadFile.isPending };
}
