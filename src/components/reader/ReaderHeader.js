import { useNavigation } from '@react-navigation/native';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReaderView, useReaderViewActions } from '../../hooks/reader/useReaderView';
import { useLocationLabels } from '../../hooks/useLocationLabels';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { SPACING } from '../../theme';
import { AppText, Icon, IconButton, Row, Touchable } from '../kit';

function SurahTitle() {
  const { getSurahName } = useVerseLabels();
  return getSurahName(useReaderView((view) => parseVerseKey(view.verseKey).surah));
}

function JuzAndHizb() {
  const { t } = useTranslation('reader');
  const juz = useReaderView((view) => view.juz);
  const hizb = useReaderView((view) => view.hizb);
  return t('location.juzAndHizb', { juz, hizb });
}

function JuzAndPage() {
  const { formatJuzAndPage } = useLocationLabels();
  return formatJuzAndPage(useReaderView((view) => view.verseKey));
}

/** Names the position in view. The title opens the verse picker. */
export function ReaderHeader({ layout }) {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const { openPicker } = useReaderViewActions();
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
        onPress={openPicker}
        style={styles.title}
      >
        <Row gap="xs">
          <AppText variant="header" numberOfLines={1}>
            <SurahTitle />
          </AppText>
          <Icon name="chevron-down" size="tiny" color="mutedText" />
        </Row>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {/* A printed page shows its own number. */}
          {layout === 'page' ? <JuzAndHizb /> : <JuzAndPage />}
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
