import { useNavigation } from '@react-navigation/native';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDivisionNumber } from '../../data/divisions';
import { useReaderView, useReaderViewActions } from '../../hooks/reader/useReaderView';
import { useLocationLabels } from '../../hooks/useLocationLabels';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { SPACING } from '../../theme';
import { AppText, Icon, IconButton, Row, Touchable } from '../kit';

/** Names the position in view. The title opens the verse picker. */
export function ReaderHeader({ layout }) {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const { getSurahName } = useVerseLabels();
  const { formatJuzAndPage } = useLocationLabels();
  const { openSheet } = useReaderViewActions();
  const verseKey = useReaderView((view) => view.verseKey);
  // A printed page shows its own number.
  const subtitle =
    layout === 'page'
      ? t('location.juzAndHizb', {
          juz: getDivisionNumber('juz', verseKey),
          hizb: getDivisionNumber('hizb', verseKey),
        })
      : formatJuzAndPage(verseKey);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      <Touchable
        testID="reader-title"
        accessibilityHint={t('goTo')}
        onPress={() => openSheet('picker', verseKey)}
        style={styles.title}
      >
        <Row gap="xs">
          <AppText variant="header" numberOfLines={1}>
            {getSurahName(parseVerseKey(verseKey).surah)}
          </AppText>
          <Icon name="chevron-down" size="tiny" color="mutedText" />
        </Row>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {subtitle}
        </AppText>
      </Touchable>
      <IconButton
        icon="text-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('ReaderSettings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  title: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
});
