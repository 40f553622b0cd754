import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Column,
  EmptyState,
  IconButton,
  Row,
  Screen,
  SearchField,
} from '../../components/kit';
import { SearchResults } from '../../components/reader/SearchResults';
import { useSearchIndexQuery } from '../../data/search';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SPACING } from '../../theme';

const EXAMPLE_VERSE_KEY = '2:255';

function SearchIntroduction({ onChooseExample }) {
  const { t } = useTranslation('reader');
  const examples = [t('search.examples.surah'), EXAMPLE_VERSE_KEY, t('search.examples.words')];
  return (
    <Column>
      <EmptyState icon="search-outline" title={t('search.title')} message={t('search.hint')} />
      <Row isWrapping style={styles.examples}>
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => onChooseExample(example)} />
        ))}
      </Row>
    </Column>
  );
}

export function QuranSearchScreen({ navigation }) {
  const { t } = useTranslation('reader');
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(text.trim());
  // The index loads while the user types.
  const indexQuery = useSearchIndexQuery();
  const header = (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      </Column>
    </Row>
  );
  return (
    <Screen isScrollable={queryText === ''} header={header}>
      {queryText === '' ? (
        <SearchIntroduction onChooseExample={setText} />
      ) : (
        <SearchResults queryText={queryText} indexQuery={indexQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs, paddingStart: SPACING.xs, paddingEnd: SPACING.lg },
  examples: { justifyContent: 'center' },
});
