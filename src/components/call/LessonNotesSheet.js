import { isMistake } from '@rehal/domain/corrections';
import { useTranslation } from 'react-i18next';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { AppText, Button, IconButton, IconTile, Sheet } from '../kit';
import { CorrectionList } from '../reports/CorrectionList';
import { LessonBrief } from './LessonBrief';

// Rendering hundreds of rows at once would stall the call.
const PAGE_SIZE = 12;

function NoteList({ corrections, ...listProps }) {
  const { t } = useTranslation('reports');
  const { visibleItems, hasMore, showNextPage } = useIncrementalList(corrections, PAGE_SIZE);
  return (
    <>
      <CorrectionList corrections={visibleItems} {...listProps} />
      {hasMore && <Button variant="tonal" label={t('progress.showMore')} onPress={showNextPage} />}
    </>
  );
}

function ResolveButton({ correction, title, actions }) {
  const { t } = useTranslation('call');
  const isResolved = Boolean(correction.resolvedAt);
  if (!isMistake(correction)) return <IconTile icon="star" tone="accent" />;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isResolved}
      icon={isResolved ? 'checkmark-circle' : 'ellipse-outline'}
      color={isResolved ? 'primary' : 'mutedText'}
      label={t('notes.markFixed', { title })}
      onPress={() => actions.setResolved(correction, !isResolved)}
    />
  );
}

/** With the tutor's `actions` each correction can be resolved; otherwise it can be played. */
export function LessonNotesSheet({ lesson, corrections, actions, isOpen, onClose }) {
  const { t } = useTranslation('call');
  const renderAction = actions && ((props) => <ResolveButton actions={actions} {...props} />);
  const ownCorrections = corrections.filter(({ lessonId }) => lessonId === lesson.id);
  const earlierCorrections = corrections.filter(({ lessonId }) => lessonId !== lesson.id);
  const hintKey = corrections.length === 0 ? 'notes.empty' : actions && 'notes.resolveHint';
  return (
    <Sheet title={t('notes.title')} isOpen={isOpen} onClose={onClose}>
      {hintKey && <AppText color="mutedText">{t(hintKey)}</AppText>}
      <NoteList
        title={t('notes.today')}
        corrections={ownCorrections.reverse()}
        renderAction={renderAction}
      />
      <NoteList
        title={t('notes.earlier')}
        corrections={earlierCorrections.reverse()}
        renderAction={renderAction}
      />
      <LessonBrief lesson={lesson} />
    </Sheet>
  );
}
