import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { HifzTool } from '../hifz/tutor/HifzTool';
import { Row, ToolButton } from '../kit';
import { BoardTool } from './BoardTool';
import { MushafTools } from './MushafTools';

export function TutorTools({ call, learnerId, view, versePlayer }) {
  const { t } = useTranslation('call');
  const hasBoard = view.board.content !== null;
  return (
    <Row gap="xs" style={styles.tools}>
      {hasBoard ? (
        <ToolButton
          icon="book-outline"
          label={t('tools.mushaf')}
          onPress={() => call.sendBoard(null)}
        />
      ) : (
        <MushafTools call={call} view={view} versePlayer={versePlayer} />
      )}
      <BoardTool call={call} isActive={hasBoard} />
      <HifzTool call={call} learnerId={learnerId} verseKey={view.pointer.verseKey} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: SPACING.xs },
});
