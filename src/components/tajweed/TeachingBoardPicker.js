import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../kit';
import { ChartRows } from './courses/ChartRows';
import { CourseSwitch } from './courses/CourseSwitch';
import { UnitList } from './courses/UnitList';

/** `onSelect` receives the `board` of a TeachingBoard, and the sheet then closes. */
export function TeachingBoardPicker({ isOpen, onClose, onSelect }) {
  const { t } = useTranslation('courses');
  const [courseId, setCourseId] = useState('tajweed');

  function selectBoard(board) {
    onSelect({ ...board, pointedItem: null });
    onClose();
  }

  return (
    <Sheet isTall title={t('boardPickerTitle')} isOpen={isOpen} onClose={onClose}>
      <ChartRows
        onOpenLetters={() => selectBoard({ kind: 'letters' })}
        onOpenMouth={() => selectBoard({ kind: 'mouth' })}
      />
      <CourseSwitch courseId={courseId} onChange={setCourseId} />
      <UnitList
        courseId={courseId}
        onSelect={(unitId) => selectBoard({ kind: 'unit', unitId, pageIndex: 0 })}
      />
    </Sheet>
  );
}
