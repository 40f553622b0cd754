import { getNextVerseKey, getPreviousVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, Row } from '../kit';

export function PassageLinks({ verses, onNavigate }) {
  const { t } = useTranslation('call');
  const previousKey = getPreviousVerseKey(verses[0].verseKey);
  const nextKey = getNextVerseKey(verses.at(-1).verseKey);
  return (
    <Row style={styles.links}>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('mushaf.previousPassage')}
        isDisabled={!previousKey}
        onPress={() => onNavigate(previousKey)}
      />
      <AppText variant="caption" color="mutedText">
        {t('reader:location.page', { number: verses[0].pageNumber })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={t('mushaf.nextPassage')}
        isDisabled={!nextKey}
        onPress={() => onNavigate(nextKey)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
