import { isWordHidden } from '@rehal/domain/liveLessons/concealment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePassageQuery } from '../../hooks/call/usePassageQuery';
import { SPACING } from '../../theme';
import { Button, Column } from '../kit';
import { TeachingBoard } from '../tajweed/TeachingBoard';
import { BottomPanel } from './BottomPanel';
import { EndRequestDialog } from './EndRequestDialog';
import { MushafBar } from './MushafBar';
import { SharedMushaf } from './SharedMushaf';
import { StudentPanel } from './StudentPanel';

export function StudentWorkspace({ call, lesson, view, corrections }) {
  const { t } = useTranslation('call');
  // The verse that the student has gone to, or null while following the tutor.
  const [ownVerseKey, setOwnVerseKey] = useState(null);
  const isFollowing = ownVerseKey === null;
  const pointer = isFollowing ? view.pointer : { verseKey: ownVerseKey };
  const board = view.board.content;
  const passageQuery = usePassageQuery(pointer.verseKey);
  // A list of corrections shows their words, which would give a memory test away.
  const listedCorrections = corrections.filter(
    ({ wordKey }) => !isWordHidden(view.concealment, wordKey),
  );

  useEffect(() => call.setFollowing(isFollowing), [call, isFollowing]);

  return (
    <>
      {board ? (
        <TeachingBoard board={board} />
      ) : (
        <>
          <MushafBar
            lesson={lesson}
            verseKey={pointer.verseKey}
            corrections={listedCorrections}
            showsNotes={!view.concealment.isHidden}
            onNavigate={setOwnVerseKey}
          />
          <SharedMushaf
            passageQuery={passageQuery}
            goalNote={lesson.goalNote}
            view={{ ...view, pointer }}
            corrections={corrections}
            onNavigate={setOwnVerseKey}
          />
        </>
      )}
      <BottomPanel>
        <Column style={styles.panel}>
          {isFollowing || board ? (
            <StudentPanel view={view} corrections={listedCorrections} />
          ) : (
            <Button
              icon="locate"
              label={t('student.return')}
              onPress={() => setOwnVerseKey(null)}
              style={styles.returnButton}
            />
          )}
        </Column>
      </BottomPanel>
      <EndRequestDialog call={call} lesson={lesson} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingHorizontal: SPACING.lg },
  returnButton: { marginVertical: SPACING.sm },
});
