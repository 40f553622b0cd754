import { useShareServerFile } from '../../api/serverFiles';

/** Returns the function that shares the iCalendar file of the lesson or booking at `apiPath`. */
export function useAddToCalendar(apiPath) {
  const shareFile = useShareServerFile();
  return () =>
    shareFile.mutate({
      apiPath: `${apiPath}/calendar.ics`,
      fileName: 'rehal-lesson.ics',
      mimeType: 'text/calendar',
    });
}
