import { PAGE_COUNT } from '@rehal/domain/printedPages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReaderView } from '../../../hooks/reader/useReaderView';
import { DirectionContext } from '../../../hooks/useDirection';
import { IconButton, Row } from '../../kit';
import { NumberStar } from '../../quran/NumberStar';

function PageNumber() {
  const { t } = useTranslation('reader');
  const number = useReaderView((view) => view.pageNumber);
  return (
    <View accessible role="img" aria-live="polite" aria-label={t('location.page', { number })}>
      <NumberStar number={number} />
    </View>
  );
}

/**
 * `onTurn` receives 1 or -1. The next page is on the left in every language, so the arrows are
 * never mirrored.
 */
export function PageFooter({ onTurn }) {
  const { t } = useTranslation('reader');
  const isFirstPage = useReaderView((view) => view.pageNumber === 1);
  const isLastPage = useReaderView((view) => view.pageNumber === PAGE_COUNT);
  return (
    <DirectionContext value="ltr">
      <Row gap="xl" style={styles.footer}>
        <IconButton
          icon="chevron-back"
          size="medium"
          color="mutedText"
          label={t('nextPage')}
          isDisabled={isLastPage}
          onPress={() => onTurn(1)}
        />
        <PageNumber />
        <IconButton
          icon="chevron-forward"
          size="medium"
          color="mutedText"
          label={t('previousPage')}
          isDisabled={isFirstPage}
          onPress={() => onTurn(-1)}
        />
      </Row>
    </DirectionContext>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'center' },
});
