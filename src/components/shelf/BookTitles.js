import { useArticle } from '../../hooks/shelf/useArticle';
import { TYPOGRAPHY } from '../../theme';
import { joinLabels } from '../../utils/joinDetails';
import { ContentText } from '../quran/ContentText';

export function BookTitles({ titles }) {
  return (
    <ContentText language={useArticle().language} color="mutedText" style={TYPOGRAPHY.caption}>
      {joinLabels(titles)}
    </ContentText>
  );
}
