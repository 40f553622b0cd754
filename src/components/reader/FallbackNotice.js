import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { getLanguagePackId } from '@rehal/domain/packs';
import { useTranslation } from 'react-i18next';
import { installPack } from '../../api/packs';
import { useTranslatedVersesQuery } from '../../data/translatedVerses';
import { useServices } from '../../services/ServicesContext';
import { usePackDownloadsStore } from '../../store/packs';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { AppText, Button, Icon, Row } from '../kit';

// Any verse shows which languages are installed.
const SAMPLE_VERSE_KEY = '1:1';

function getMessageKey({ verse, language, layout, isDownloading }) {
  if (verse.translationLanguage !== language) return isDownloading ? 'downloading' : 'translation';
  return layout === 'word' && verse.words[0].meaningLanguage !== language ? 'meanings' : null;
}

/** Says when English stands in for the app language's translation or word meanings. */
export function FallbackNotice({ layout }) {
  const {
    t,
    i18n: { language },
  } = useTranslation('reader');
  const styles = useStyles();
  const services = useServices();
  const packId = getLanguagePackId(language);
  const isDownloading = usePackDownloadsStore((downloads) =>
    Boolean(downloads[packId]?.controller),
  );
  const verse = useTranslatedVersesQuery(
    { firstVerseKey: SAMPLE_VERSE_KEY },
    { enabled: language !== DEFAULT_LANGUAGE },
  ).data?.[0];
  const messageKey = verse && getMessageKey({ verse, language, layout, isDownloading });
  if (!messageKey) return null;
  return (
    <Row aria-live="polite" style={styles.notice}>
      <Icon name="language" size="small" color="accentText" />
      <AppText variant="caption" color="accentText" style={styles.message}>
        {t(`fallback.${messageKey}`)}
      </AppText>
      {messageKey === 'translation' && (
        <Button
          isCompact
          variant="text"
          label={t('common:tryAgain')}
          onPress={() => installPack(services, packId)}
          style={styles.retry}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.accentFill,
  },
  message: { flex: 1, paddingVertical: 6 },
  retry: { paddingHorizontal: 0 },
}));
