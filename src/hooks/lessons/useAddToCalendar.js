import { useShareServerFile } from '../../api/serverFiles';

/** Returns `addToCalendar(lesson)`, which offers the lesson's iCalendar file to other apps. */
export function useAddToCalendar() {
  const shareFile = useShareServerFile();
  return (lesson) =>
    shareFile.mutate({
      apiPath: `/lessons/${lesson.id}/calendar.ics`,
      fileName: 'rehal-lesson.ics',
      mimeType: 'text/calendar',
    });
}
