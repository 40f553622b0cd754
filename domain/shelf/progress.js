// A reading position is `{ blockIndex, isFinished }`. Reaching the end resets `blockIndex` to 0,
// and `isFinished` stays true while the article is read again.
import { listFollowingArticles } from './articles.js';

export const FINISHED_POSITION = { blockIndex: 0, isFinished: true };

/** A "topics" article is looked up, not read through. */
export function hasProgress(article) {
  return article.layout !== 'topics';
}

/** Returns 0 for an index outside the article, as after an update that shortened it. */
export function resolveBlockIndex(article, blockIndex) {
  const isValid = Number.isInteger(blockIndex) && blockIndex > 0 && blockIndex < article.blockCount;
  return isValid ? blockIndex : 0;
}

/** From 0 to 1. `position` is undefined for an article that was never opened. */
export function getReadFraction(article, position) {
  return resolveBlockIndex(article, position?.blockIndex) / article.blockCount;
}

/**
 * Returns `{ reason, article, position }`, or null when every article is finished. `reason` is
 * "continue", "next" or "start". `records` are `{ key, value, updatedAt }` with article ids as keys.
 */
export function suggestArticle(articles, records) {
  const candidates = articles.filter(hasProgress);
  const history = records
    .map((record) => ({ ...record, article: candidates.find(({ id }) => id === record.key) }))
    .filter(({ article }) => article)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  if (history.length === 0) return { reason: 'start', article: candidates[0] };

  const { article, value: position } = history[0];
  if (!position.isFinished || position.blockIndex > 0) {
    return { reason: 'continue', article, position };
  }
  const finishedIds = history.filter(({ value }) => value.isFinished).map(({ key }) => key);
  const nextArticle = [...listFollowingArticles(candidates, article), ...candidates].find(
    ({ id }) => !finishedIds.includes(id),
  );
  return nextArticle ? { reason: 'next', article: nextArticle } : null;
}
