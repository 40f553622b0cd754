import { useState } from 'react';
import { NewTutorFlow } from '../../components/teaching/profile/NewTutorFlow';
import { useIsTutor } from '../../hooks/lessons/useIsTutor';
import { TutorProfileEditorScreen } from './TutorProfileEditorScreen';

/** A guest can sign in to a tutor's account on the way here, and the flow would overwrite its profile. */
export function BecomeTutorScreen({ route }) {
  const [wasTutor] = useState(useIsTutor());
  return wasTutor ? <TutorProfileEditorScreen route={route} /> : <NewTutorFlow />;
}
