import { useTranslation } from 'react-i18next';
import { AdaptiveColumn, AdaptiveRow, Badge, Card } from '../../kit';
import { ArticleText } from '../ArticleText';
import { BookTitles } from '../BookTitles';

/** `text` is the translation. An Arabic article has neither it nor `transliteration`. */
export function SupplicationBlock({
  title,
  arabic,
  transliteration,
  text,
  repeatCount,
  bookTitles,
}) {
  const { t } = useTranslation('shelf');
  return (
    <Card>
      <AdaptiveRow>
        <AdaptiveColumn>
          <ArticleText role="heading" kind="strong" color="primary">
            {title}
          </ArticleText>
        </AdaptiveColumn>
        {repeatCount > 1 && (
          <Badge
            tone="primary"
            icon="repeat"
            label={t('article.repeatCount', { count: repeatCount })}
          />
        )}
      </AdaptiveRow>
      <ArticleText selectable kind="vowelled" language="ar">
        {arabic}
      </ArticleText>
      {transliteration && (
        <ArticleText kind="secondary" color="accentText">
          {transliteration}
        </ArticleText>
      )}
      {text && <ArticleText kind="secondary">{text}</ArticleText>}
      <BookTitles titles={bookTitles} />
    </Card>
  );
}
