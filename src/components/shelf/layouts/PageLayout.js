import { getIllustrationId } from '@rehal/domain/shelf/articles';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useArticle } from '../../../hooks/shelf/useArticle';
import { useShelfPreferencesStore } from '../../../store/shelfPreferences';
import { RADIUS, SPACING } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { AppText, Column, ProgressBar, Screen } from '../../kit';
import { ArticleEnding } from '../ArticleEnding';
import { ArticleHeader } from '../ArticleHeader';
import { ArticleText } from '../ArticleText';
import { ArticleBlock } from '../blocks/ArticleBlock';
import { Illustration } from '../Illustration';
import { UntranslatedNotice } from '../ShelfNotices';

// A block with only its last line on screen has been read.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 20 };

function TitlePage() {
  const { t } = useTranslation('shelf');
  const article = useArticle();
  return (
    <Column gap="lg" style={styles.titlePage}>
      <Illustration illustrationId={getIllustrationId(article.id)} style={styles.cover} />
      <Column gap="xs">
        <AppText variant="captionStrong" color="accentText">
          {joinDetails([
            t(`collections.${article.collectionId}.title`),
            t('readingTime', { count: article.readingMinutes }),
          ])}
        </AppText>
        <ArticleText role="heading" kind="title">
          {article.title}
        </ArticleText>
        <ArticleText color="mutedText">{article.summary}</ArticleText>
      </Column>
      <UntranslatedNotice articles={[article]} />
    </Column>
  );
}

function renderBlock({ item }) {
  return <ArticleBlock block={item} />;
}

/** One scrolling page. The reading position is the first block on screen. */
export function PageLayout({ tracker }) {
  const { t } = useTranslation('shelf');
  const { title, blocks } = useArticle();
  const fontSize = useShelfPreferencesStore((state) => state.fontSize);
  const [viewport, setViewport] = useState({
    firstIndex: tracker.initialBlockIndex,
    isAtEnd: false,
  });
  const readFraction = viewport.isAtEnd ? 1 : viewport.firstIndex / blocks.length;

  function handleViewableItemsChanged({ viewableItems }) {
    const firstIndex = viewableItems[0]?.index;
    if (firstIndex === undefined) return;
    // Opening a search result near the end does not finish the article.
    const hasAdvanced = firstIndex > tracker.initialBlockIndex;
    const isAtEnd = hasAdvanced && viewableItems.at(-1).index === blocks.length - 1;
    if (isAtEnd) tracker.markFinished();
    else tracker.saveBlockIndex(firstIndex);
    setViewport({ firstIndex, isAtEnd });
  }

  return (
    <Screen isScrollable={false} header={<ArticleHeader title={readFraction > 0 ? title : null} />}>
      <ProgressBar label={t('readingProgress')} fraction={readFraction} style={styles.progress} />
      <FlashList
        // A new text size changes every block's height, so the list reopens at the same block.
        key={fontSize}
        data={blocks}
        renderItem={renderBlock}
        getItemType={({ type }) => type}
        // Index 0 would scroll the title page out of view.
        initialScrollIndex={viewport.firstIndex || undefined}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        ListHeaderComponent={TitlePage}
        ListFooterComponent={ArticleEnding}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { height: 3, marginHorizontal: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  titlePage: { paddingTop: SPACING.md },
  cover: { borderRadius: RADIUS.hero },
});
