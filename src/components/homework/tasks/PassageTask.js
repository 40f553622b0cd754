import { useTranslation } from 'react-i18next';
import { Instructions } from '../Instructions';
import { PassageList } from '../PassageList';
import { CompletionButton } from './CompletionButton';
import { TaskLayout } from './TaskLayout';

/** The assignment's text above `startButton`. `children` are docked below the text. */
export function PassageTask({ assignment, startButton, children }) {
  const { t } = useTranslation('homework');
  const { kind, range, focusRuleId } = assignment;
  const instructions = <Instructions text={t(`instructions.${kind}`)} focusRuleId={focusRuleId} />;
  const footer = (
    <>
      {startButton}
      <CompletionButton assignment={assignment} />
    </>
  );
  return (
    <TaskLayout assignment={assignment} footer={footer}>
      <PassageList range={range} focusRuleId={focusRuleId} header={instructions} />
      {children}
    </TaskLayout>
  );
}
