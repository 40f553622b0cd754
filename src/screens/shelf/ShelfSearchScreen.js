import { createSearchTerms } from '@rehal/domain/shelf/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ChipGroup,
  Column,
  Header,
  Screen,
  SearchField,
  Section,
} from '../../components/kit';
import { ArticleSearchResults } from '../../components/shelf/ArticleSearchResults';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SPACING } from '../../theme';

export function ShelfSearchScreen() {
  const { t } = useTranslation('shelf');
  const [queryText, setQueryText] = useState('');
  const terms = createSearchTerms(useDebouncedValue(queryText));
  const examples = Object.values(t('search.examples', { returnObjects: true }));
  return (
    <Screen isScrollable={false} header={<Header title={t('search.title')} />}>
      <Column gap="lg" style={styles.form}>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={queryText}
          onChangeText={setQueryText}
        />
        {terms.length === 0 && (
          <Section title={t('search.examplesTitle')}>
            <ChipGroup>
              {examples.map((example) => (
                <Chip key={example} label={example} onPress={() => setQueryText(example)} />
              ))}
            </ChipGroup>
          </Section>
        )}
      </Column>
      {terms.length > 0 && <ArticleSearchResults terms={terms} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
