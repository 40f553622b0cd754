import { createContext, useContext } from 'react';

export const ArticleContext = createContext(null);

/** The open article. Its `language` is English when it is not written in the app language. */
export function useArticle() {
  return useContext(ArticleContext);
}
