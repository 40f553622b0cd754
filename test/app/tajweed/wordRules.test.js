import { screen } from '@testing-library/react-native';
import { QueryView } from '../../../src/components/kit';
import { WordGlyphs } from '../../../src/components/quran/WordGlyphs';
import { WordRules } from '../../../src/components/tajweed/WordRules';
import { useVersesQuery } from '../../../src/data/verses';
import { useQuranTypography } from '../../../src/hooks/useQuranTypography';
import { renderScreen } from '../support/renderScreen';

// Its one coloured letter is a nun with ikhfa.
function FirstWordOfVerse({ route }) {
  const typography = useQuranTypography(route.params);
  return (
    <QueryView query={useVersesQuery({ firstVerseKey: '113:2' })}>
      {([verse]) => <WordGlyphs word={verse.words[0]} typography={typography} />}
    </QueryView>
  );
}

async function listDrawnTexts(params) {
  renderScreen(FirstWordOfVerse, { params });
  const elements = await screen.findAllByText(/\S/, { includeHiddenElements: true });
  return elements.map((element) => element.props.children);
}

test('draws a colour as a second copy of the whole word', async () => {
  const [word, ...copies] = await listDrawnTexts({ showTajweed: true });
  expect(copies).toEqual([word]);
});

test('draws one Text when the colours are off', async () => {
  expect(await listDrawnTexts({ showTajweed: false })).toHaveLength(1);
});

test('says why a rule applies in the word', async () => {
  renderScreen(() => <WordRules word={{ wordKey: '113:3:1' }} />);
  expect(await screen.findByText('Ikhfa')).toBeVisible();
  expect(screen.getByText(/nun \(ن\) has no vowel and is followed by shin \(ش\)/)).toBeVisible();
});

test('lists an idgham that arrives from the previous word', async () => {
  renderScreen(() => <WordRules word={{ wordKey: '99:7:2' }} />);
  expect(await screen.findByText('Idgham with ghunnah, from the word before')).toBeVisible();
});

test('says so when a word has no rule', async () => {
  renderScreen(() => <WordRules word={{ wordKey: '112:1:2' }} />);
  expect(await screen.findByText(/no special rule/)).toBeVisible();
});
