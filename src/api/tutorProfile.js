import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { LESSON_QUERY_ROOTS } from './lessons';
import { ME_QUERY_KEY } from './me';
import { uploadPickedFile } from './serverFiles';
import { useInvalidatingMutation } from './useInvalidatingMutation';

const PROFILE_PATH = '/me/tutor-profile';
const AVAILABILITY_PATH = '/me/availability';

/** Both requests are idempotent, so a failure between them is repaired by submitting again. */
export function usePublishProfileMutation() {
  return useInvalidatingMutation(
    [...LESSON_QUERY_ROOTS, ...ME_QUERY_KEY],
    async (api, { tz, rules, ...profile }) => {
      await api.put(PROFILE_PATH, profile);
      await api.put(AVAILABILITY_PATH, { tz, rules });
    },
  );
}

export function useSaveProfileMutation() {
  return useInvalidatingMutation(LESSON_QUERY_ROOTS, (api, profile) =>
    api.put(PROFILE_PATH, profile),
  );
}

/** `kind` is "photo" or "certificate". Takes a file from the pickers service. */
export function useUploadProfileFileMutation(kind) {
  return useInvalidatingMutation(LESSON_QUERY_ROOTS, (api, file) =>
    uploadPickedFile(api, { method: 'PUT', path: `${PROFILE_PATH}/${kind}`, file }),
  );
}

export function useDeletePhotoMutation() {
  return useInvalidatingMutation(LESSON_QUERY_ROOTS, (api) => api.delete(`${PROFILE_PATH}/photo`));
}

export function useAvailabilityQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['availability'],
    queryFn: async () => (await api.get(AVAILABILITY_PATH)).availability,
    // The editor saves the whole schedule, so it must not start from a cached one.
    gcTime: 0,
  });
}

export function useSaveAvailabilityMutation() {
  return useInvalidatingMutation(LESSON_QUERY_ROOTS, (api, availability) =>
    api.put(AVAILABILITY_PATH, availability),
  );
}
