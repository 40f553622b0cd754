import { useQuranTypography } from '../useQuranTypography';

/** The courses teach the Uthmani signs, so they ignore the reader's script and size. */
export function useCourseTypography(fontSize, { showTajweed = true } = {}) {
  return useQuranTypography({ script: 'uthmani', spacing: 1, fontSize, showTajweed });
}
