import { ScrollView, StyleSheet } from 'react-native';
import { useArticle } from '../../../hooks/shelf/useArticle';
import { SPACING } from '../../../theme';
import { Column } from '../../kit';
import { ArticleBlock } from '../blocks/ArticleBlock';
import { UntranslatedNotice } from '../ShelfNotices';

/** The blocks of one section, between `header` and `footer`. A new section starts at its top. */
export function SectionPage({ section, header, footer }) {
  const article = useArticle();
  return (
    <ScrollView key={section.blockIndex} contentContainerStyle={styles.content}>
      <Column gap="sm">
        {section.blockIndex === 0 && <UntranslatedNotice articles={[article]} />}
        {header}
      </Column>
      {section.blocks.map((block, index) => (
        <ArticleBlock key={index} block={block} />
      ))}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
