import { PAGE_COUNT } from '@rehal/domain/printedPages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DirectionContext } from '../../../hooks/useDirection';
import { IconButton, Row } from '../../kit';
import { NumberStar } from '../../quran/NumberStar';

/** The next page is on the left in every language, so the arrows are never mirrored. */
export function PageFooter({ pageNumber, onTurn }) {
  const { t } = useTranslation('reader');
  return (
    <DirectionContext value="ltr">
      <Row gap="xl" style={styles.footer}>
        <IconButton
          icon="chevron-back"
          size="medium"
          color="mutedText"
          label={t('nextPage')}
          isDisabled={pageNumber === PAGE_COUNT}
          onPress={() => onTurn(pageNumber + 1)}
        />
        <View
          accessible
          role="img"
          aria-live="polite"
          aria-label={t('location.page', { number: pageNumber })}
        >
          <NumberStar number={pageNumber} />
        </View>
        <IconButton
          icon="chevron-forward"
          size="medium"
          color="mutedText"
          label={t('previousPage')}
          isDisabled={pageNumber === 1}
          onPress={() => onTurn(pageNumber - 1)}
        />
      </Row>
    </DirectionContext>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'center' },
});
