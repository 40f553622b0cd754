import { suggestAssignment } from '@rehal/domain/homework/assignments';
import { getLocalDate } from '@rehal/domain/prayer/calendar';
import { useLessonsQuery } from '../../api/lessons';
import { useServices } from '../../services/ServicesContext';
import { getServerNowMs } from '../../store/serverClock';

/** Returns `createAssignment(kind, range)` with the lesson's defaults, and the student's `today`. */
export function useAssignmentFactory({ learnerId, student }, corrections) {
  const { identifiers } = useServices();
  const { data } = useLessonsQuery({ role: 'tutor', period: 'upcoming', learnerId });
  const today = getLocalDate(getServerNowMs(), student.tz);
  const lessonDates = (data?.items ?? []).map(({ startAt }) =>
    getLocalDate(Date.parse(startAt), student.tz),
  );
  const createAssignment = (kind, range) => ({
    id: identifiers.createId(),
    ...suggestAssignment(kind, { range, corrections, today, lessonDates }),
  });
  return { today, createAssignment };
}
