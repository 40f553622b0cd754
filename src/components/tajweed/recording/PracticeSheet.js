import { useTranslation } from 'react-i18next';
import { Sheet } from '../../kit';
import { RecordAndCompare } from '../RecordAndCompare';
import { ExampleWords } from '../study/ExampleWords';

/** RecordAndCompare under the `words` of its passage. */
export function PracticeSheet({ words, passage, isOpen, onClose }) {
  const { t } = useTranslation('tajweed');
  return (
    <Sheet title={t('compare.title')} isOpen={isOpen} onClose={onClose}>
      <ExampleWords words={words} />
      <RecordAndCompare passage={passage} />
    </Sheet>
  );
}
