import { screen } from '@testing-library/react-native';
import { QueryView } from '../../src/components/kit';
import { WordFlow } from '../../src/components/quran/WordFlow';
import { useVersesQuery } from '../../src/data/verses';
import { useQuranTypography } from '../../src/hooks/useQuranTypography';
import { renderScreen } from './support/renderScreen';

function Passage({ route }) {
  const typography = useQuranTypography();
  const query = useVersesQuery(route.params);
  return (
    <QueryView query={query}>
      {(verses) => <WordFlow verses={verses} typography={typography} />}
    </QueryView>
  );
}

test('renders the words of a range that crosses a surah boundary', async () => {
  renderScreen(Passage, { params: { firstVerseKey: '112:4', lastVerseKey: '113:1' } });
  // 112:4 has five words and 113:1 has four.
  expect(await screen.findAllByTestId(/^word-/)).toHaveLength(9);
});
