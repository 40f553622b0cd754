import { APP_LANGUAGES } from '@rehal/domain/languages';
import { useArticle } from '../../hooks/shelf/useArticle';
import { useShelfPreferencesStore } from '../../store/shelfPreferences';
import { ContentText } from '../quran/ContentText';

// `scale` multiplies the chosen text size, and `leading` is the line height in em.
const TEXT_KINDS = {
  title: { scale: 1.5, leading: 1.25, fontWeight: '900' },
  heading: { scale: 1.2, leading: 1.35, fontWeight: '700' },
  strong: { scale: 0.94, leading: 1.45, fontWeight: '700' },
  body: { scale: 1, leading: 1.6, fontWeight: '400' },
  secondary: { scale: 0.9, leading: 1.55, fontWeight: '400' },
  vowelled: { scale: 1.25, leading: 1.7, fontWeight: '400' },
};
// Arabic script looks smaller than Latin at the same size, and needs more room between lines.
const SCRIPT_SCALES = { ltr: 1, rtl: 1.1 };

/** Text at the chosen size, by default in the article's language. `kind` is a key of TEXT_KINDS. */
export function ArticleText({ kind = 'body', language, style, ...textProps }) {
  const article = useArticle();
  const textLanguage = language ?? article.language;
  const chosenSize = useShelfPreferencesStore((state) => state.fontSize);
  const { scale, leading, fontWeight } = TEXT_KINDS[kind];
  const scriptScale = SCRIPT_SCALES[APP_LANGUAGES[textLanguage].direction];
  const fontSize = Math.round(chosenSize * scale * scriptScale);
  const lineHeight = Math.round(fontSize * leading * scriptScale);
  return (
    <ContentText
      language={textLanguage}
      style={[{ fontSize, lineHeight, fontWeight }, style]}
      {...textProps}
    />
  );
}
