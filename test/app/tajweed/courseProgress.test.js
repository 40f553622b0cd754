import { act, renderHook } from '@testing-library/react-native';
import { useCourseProgress } from '../../../src/hooks/tajweed/useCourseProgress';
import { selectLearner } from '../../../src/store/selectedLearner';

const MARYAM = { id: '5b1f6c1e-7a52-4c58-9a0e-0d6d3f1b2c4a', label: 'Maryam', isChild: true };

test("keeps each learner's progress apart", async () => {
  const { result } = renderHook(useCourseProgress);
  await act(async () => result.current.saveScore('madd', 5));
  await act(async () => selectLearner(MARYAM));
  await act(async () => result.current.savePageIndex('letters', 2));
  expect(result.current.progressByUnitId).toEqual({ letters: { pageIndex: 2, bestScore: null } });

  await act(async () => selectLearner(null));
  expect(result.current.progressByUnitId).toEqual({ madd: { pageIndex: 0, bestScore: 5 } });
});
