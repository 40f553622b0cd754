import { ArticleScreen } from './ArticleScreen';
import { CollectionScreen } from './CollectionScreen';
import { ShelfSearchScreen } from './ShelfSearchScreen';

export const SHELF_ROUTES = [
  {
    name: 'ShelfCollection',
    getComponent: () => CollectionScreen,
    link: 'shelf/collections/:collectionId',
  },
  { name: 'ShelfSearch', getComponent: () => ShelfSearchScreen, link: 'shelf/search' },
  {
    name: 'Article',
    getComponent: () => ArticleScreen,
    link: { path: 'shelf/articles/:articleId', parse: { blockIndex: Number } },
  },
];
