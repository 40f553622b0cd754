import { applyScore, INITIAL_UNIT_PROGRESS } from '@rehal/domain/courses/progress';
import { COURSE_PROGRESS_COLLECTION } from '@rehal/domain/sync/collections/courseProgress';
import { saveValues } from '../../store/records';
import { useSelectedLearnerStore } from '../../store/selectedLearner';
import { showErrorToast } from '../../utils/errorMessages';
import { usePartitionRecords } from '../useRecords';

const COLLECTION_NAME = COURSE_PROGRESS_COLLECTION.name;

/** The selected learner's progress, by unit id. */
export function useCourseProgress() {
  const partitionName = useSelectedLearnerStore((state) => state.learner?.id ?? 'self');
  const records = usePartitionRecords(COLLECTION_NAME, partitionName);
  const progressByUnitId = Object.fromEntries(
    records.map(({ key, value }) => [key.split('/')[1], value]),
  );
  const getUnitProgress = (unitId) => progressByUnitId[unitId] ?? INITIAL_UNIT_PROGRESS;

  function saveUnitProgress(unitId, unitProgress) {
    saveValues(COLLECTION_NAME, { [`${partitionName}/${unitId}`]: unitProgress }).catch(
      showErrorToast,
    );
  }

  return {
    progressByUnitId,
    getUnitProgress,
    savePageIndex: (unitId, pageIndex) =>
      saveUnitProgress(unitId, { ...getUnitProgress(unitId), pageIndex }),
    saveScore: (unitId, score) =>
      saveUnitProgress(unitId, applyScore(getUnitProgress(unitId), score)),
  };
}
