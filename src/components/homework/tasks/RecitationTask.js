import { useTranslation } from 'react-i18next';
import { usePlayerControls } from '../../../hooks/listen/usePlayerControls';
import { Button } from '../../kit';
import { MiniPlayer } from '../../listen/MiniPlayer';
import { Instructions } from '../Instructions';
import { PassageList } from '../PassageList';
import { CompletionButton } from './CompletionButton';
import { TaskLayout } from './TaskLayout';

const REPEAT_COUNTS = { listen: { rangeRepeatCount: 3 }, memorize: { verseRepeatCount: 3 } };

/** The text with the reciter's audio, for listening and memorizing. `children` precede the text. */
export function RecitationTask({ assignment, getWordProps, children }) {
  const { t } = useTranslation('homework');
  const { playRange } = usePlayerControls();
  const { kind, range, focusRuleId } = assignment;
  const footer = (
    <>
      <Button
        icon="play"
        label={t(`task.play.${kind}`)}
        onPress={() => playRange({ ...range, ...REPEAT_COUNTS[kind] })}
      />
      <CompletionButton assignment={assignment} />
    </>
  );
  const instructions = (
    <>
      <Instructions text={t(`instructions.${kind}`)} focusRuleId={focusRuleId} />
      {children}
    </>
  );
  return (
    <TaskLayout assignment={assignment} footer={footer}>
      <PassageList
        range={range}
        focusRuleId={focusRuleId}
        getWordProps={getWordProps}
        header={instructions}
      />
      <MiniPlayer />
    </TaskLayout>
  );
}
