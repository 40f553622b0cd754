import { useTutorQuery } from '../../api/tutors';
import { QueryScreen } from '../../components/kit';
import { TutorDetail } from '../../components/tutors/TutorDetail';

/** Takes `tutorId`. The selected `startAt` and `durationMin` are parameters too, to survive sign-in. */
export function TutorDetailScreen({ navigation, route: { params } }) {
  return (
    <QueryScreen query={useTutorQuery(params.tutorId)}>
      {(tutor) => <TutorDetail tutor={tutor} selection={params} onSelect={navigation.setParams} />}
    </QueryScreen>
  );
}
