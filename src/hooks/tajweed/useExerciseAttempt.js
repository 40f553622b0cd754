import {
  generateExercises,
  isResponseCorrect,
  updateResponse,
} from '@rehal/domain/courses/exercises';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';

// `isCorrect` is null until the response is checked.
const UNANSWERED = { response: [], isCorrect: null };

/** One pass through a unit's exercises, which differ on each mount. `onFinish` receives the score. */
export function useExerciseAttempt({ definitions, verses, onFinish }) {
  const { haptics } = useServices();
  const [exercises] = useState(() => generateExercises({ definitions, verses, seed: Date.now() }));
  const [state, setState] = useState({ exerciseIndex: 0, score: 0, ...UNANSWERED });
  const { exerciseIndex, score, response } = state;
  const exercise = exercises[exerciseIndex];

  function chooseItem(item) {
    if (state.isCorrect !== null) return;
    haptics.signalSelection();
    setState({ ...state, response: updateResponse(exercise, response, item) });
  }

  function checkResponse() {
    const isCorrect = isResponseCorrect(exercise, response);
    if (isCorrect) haptics.signalSuccess();
    setState({ ...state, isCorrect, score: score + Number(isCorrect) });
  }

  function advanceExercise() {
    if (exerciseIndex === exercises.length - 1) onFinish(score);
    else setState({ exerciseIndex: exerciseIndex + 1, score, ...UNANSWERED });
  }

  return { ...state, exercise, chooseItem, checkResponse, advanceExercise };
}
