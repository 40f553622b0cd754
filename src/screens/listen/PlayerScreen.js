import { useFocusEffect } from '@react-navigation/native';
import { getVerseKey } from '@rehal/domain/playback/selectors';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconButton, Row, Screen } from '../../components/kit';
import { PlayerBanner } from '../../components/listen/PlayerBanner';
import { PlayerToolbar } from '../../components/listen/PlayerToolbar';
import { PlayerVerse } from '../../components/listen/PlayerVerse';
import { TransportControls } from '../../components/listen/TransportControls';
import { VerseSlider } from '../../components/listen/VerseSlider';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { usePlaylist } from '../../hooks/listen/usePlaylists';
import { SPACING } from '../../theme';

function PlayerHeader({ navigation, verseKey }) {
  const { t } = useTranslation('listen');
  const playlist = usePlaylist(usePlayback((playback) => playback.playlistId));
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t('player.collapse')}
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        <AppText isCentered role="heading" variant="header" numberOfLines={1}>
          {playlist?.name ?? t('player.title')}
        </AppText>
      </Column>
      <IconButton
        icon="book-outline"
        label={t('player.openInReader')}
        onPress={() => navigation.popTo('Reader', { verseKey })}
      />
    </Row>
  );
}

export function PlayerScreen({ navigation }) {
  const verseKey = usePlayback(getVerseKey);
  const isClosed = verseKey === null;

  useFocusEffect(
    useCallback(() => {
      if (isClosed) navigation.goBack();
    }, [isClosed, navigation]),
  );

  if (isClosed) return <Screen />;
  const footer = (
    <>
      <VerseSlider />
      <TransportControls isLarge />
      <PlayerToolbar verseKey={verseKey} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<PlayerHeader navigation={navigation} verseKey={verseKey} />}
      footer={footer}
    >
      <Column style={styles.banner}>
        <PlayerBanner surah={parseVerseKey(verseKey).surah} />
      </Column>
      <PlayerVerse verseKey={verseKey} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs },
  banner: { paddingHorizontal: SPACING.lg },
});
