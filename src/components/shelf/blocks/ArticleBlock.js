import { APP_LANGUAGES } from '@rehal/domain/languages';
import { StyleSheet } from 'react-native';
import { useArticle } from '../../../hooks/shelf/useArticle';
import { SPACING } from '../../../theme';
import { DirectionView } from '../../kit';
import { ArticleText } from '../ArticleText';
import { Illustration } from '../Illustration';
import { LessonBlock, NoteBlock, QuestionsBlock } from './CalloutBlocks';
import { ChecklistBlock } from './ChecklistBlock';
import { ListBlock } from './ListBlock';
import { SupplicationBlock } from './SupplicationBlock';
import { TableBlock } from './TableBlock';
import { VerseBlock } from './VerseBlock';

function HeadingBlock({ text }) {
  return (
    <ArticleText role="heading" kind="heading" color="primary" style={styles.heading}>
      {text}
    </ArticleText>
  );
}

function ParagraphBlock({ text }) {
  return <ArticleText>{text}</ArticleText>;
}

const BLOCK_COMPONENTS = {
  heading: HeadingBlock,
  paragraph: ParagraphBlock,
  image: Illustration,
  verse: VerseBlock,
  supplication: SupplicationBlock,
  list: ListBlock,
  checklist: ChecklistBlock,
  table: TableBlock,
  note: NoteBlock,
  lesson: LessonBlock,
  questions: QuestionsBlock,
};

export function ArticleBlock({ block }) {
  const { direction } = APP_LANGUAGES[useArticle().language];
  const BlockComponent = BLOCK_COMPONENTS[block.type];
  return (
    <DirectionView direction={direction} style={styles.block}>
      <BlockComponent {...block} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACING.sm },
  // A heading sits closer to its own section than to the previous one.
  heading: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
});
