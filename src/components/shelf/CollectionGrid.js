import { useNavigation } from '@react-navigation/native';
import { COLLECTION_IDS, getIllustrationId } from '@rehal/domain/shelf/articles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { AppText, Card, Column, Row } from '../kit';
import { Illustration } from './Illustration';

function CollectionCard({ collectionId, articleCount }) {
  const { t } = useTranslation('shelf');
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  return (
    <Card
      style={[styles.card, hasLargeText && styles.wideCard]}
      onPress={() => navigation.navigate('ShelfCollection', { collectionId })}
    >
      <Illustration
        illustrationId={getIllustrationId(collectionId)}
        style={[styles.cover, hasLargeText && styles.wideCover]}
      />
      <Column style={styles.caption}>
        <AppText variant="header">{t(`collections.${collectionId}.title`)}</AppText>
        <AppText variant="caption" color="mutedText">
          {t(`collections.${collectionId}.caption`, { count: articleCount })}
        </AppText>
      </Column>
    </Card>
  );
}

export function CollectionGrid({ articles }) {
  return (
    <Row isWrapping gap="md" style={styles.grid}>
      {COLLECTION_IDS.map((id) => (
        <CollectionCard
          key={id}
          collectionId={id}
          articleCount={articles.filter(({ collectionId }) => collectionId === id).length}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  // Two cards fit in a row, and grow to fill it.
  card: { flexBasis: '40%', flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  wideCard: { flexBasis: '100%' },
  cover: { aspectRatio: 1.1, borderRadius: 0 },
  wideCover: { aspectRatio: 2 },
  caption: { padding: SPACING.md },
});
