import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import SHELF_DATABASE from '../../assets/generated/shelf.db';
import { findArticle, getIllustration, listArticles, searchArticles } from './shelfQueries';
import { listTranslatedRows, useLanguageQuery } from './translatedVerses';
import { useContentQuery, useDatabaseOpener } from './useContentQuery';
import { createVerse } from './verses';

/** Runs `readData(database, language)` with the app language. */
function useShelfQuery(queryKey, readData, options) {
  const { language } = useTranslation().i18n;
  return useContentQuery(
    SHELF_DATABASE,
    ['shelf', language, ...queryKey],
    (database) => readData(database, language),
    options,
  );
}

export function useArticlesQuery() {
  return useShelfQuery(['articles'], listArticles);
}

async function addVerses(sources, block) {
  if (block.type !== 'verse') return block;
  return { ...block, verses: (await listTranslatedRows(sources, block.range)).map(createVerse) };
}

/**
 * The data is null for an unknown `articleId`. Verse blocks arrive with their `verses`, because a
 * block that grew after the first layout would push the reading position off the screen.
 */
export function useArticleQuery(articleId) {
  const openShelfDatabase = useDatabaseOpener(SHELF_DATABASE);
  return useLanguageQuery(
    ['shelf', 'article', articleId],
    async (sources) => {
      const article = await findArticle(await openShelfDatabase(), sources.language, articleId);
      if (!article) return null;
      const blocks = await Promise.all(article.blocks.map((block) => addVerses(sources, block)));
      return { ...article, blocks };
    },
    // The article stays open while it reloads with a newly installed translation.
    { placeholderData: keepPreviousData },
  );
}

/** The data is `{ terms, results }`, and stays on screen until that of newer `terms` arrives. */
export function useArticleSearchQuery(terms) {
  return useShelfQuery(
    ['search', terms],
    async (database, language) => ({
      terms,
      results: await searchArticles(database, language, terms),
    }),
    { placeholderData: keepPreviousData },
  );
}

export function useIllustrationQuery(illustrationId) {
  return useContentQuery(SHELF_DATABASE, ['shelf', 'illustration', illustrationId], (database) =>
    getIllustration(database, illustrationId),
  );
}
