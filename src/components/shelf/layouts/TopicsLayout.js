import { StyleSheet, View } from 'react-native';
import { useArticle } from '../../../hooks/shelf/useArticle';
import { useSections } from '../../../hooks/shelf/useSections';
import { SPACING } from '../../../theme';
import { Chip, ChipGroup, Screen } from '../../kit';
import { ArticleHeader } from '../ArticleHeader';
import { AuthorshipNotice } from '../ShelfNotices';
import { SectionPage } from './SectionPage';

/** One section at a time, chosen by its title. */
export function TopicsLayout({ tracker }) {
  const article = useArticle();
  const { sections, sectionIndex, selectSection } = useSections(tracker);
  return (
    <Screen isScrollable={false} header={<ArticleHeader title={article.title} />}>
      <SectionPage
        section={sections[sectionIndex]}
        header={
          <ChipGroup>
            {sections.map(({ title }, index) => (
              <Chip
                key={title}
                role="radio"
                label={title}
                isSelected={index === sectionIndex}
                onPress={() => selectSection(index)}
              />
            ))}
          </ChipGroup>
        }
        footer={
          <View style={styles.footer}>
            <AuthorshipNotice />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
