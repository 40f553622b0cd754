import { SCRIPTS } from '@rehal/domain/readerPreferences';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import * as wordGlyphsModule from '../../../src/components/quran/WordGlyphs';
import { isScriptInstalled } from '../../../src/hooks/useQuranTypography';
import { usePlayerStore } from '../../../src/store/player';
import { PALETTES } from '../../../src/theme';
import { LOAD_OPTIONS, mockServerReply, readVerses, renderReader } from '../support/renderReader';

function setHighlight(verseKey, wordKey) {
  return act(async () => usePlayerStore.setState({ verseKey, wordKey }));
}

beforeEach(() => {
  usePlayerStore.setState(usePlayerStore.getInitialState());
  // Every view fills the same frame, so every word is in view.
  View.prototype.measureInWindow = (reportFrame) => reportFrame(0, 0, 390, 660);
  View.prototype.measure = (reportFrame) => reportFrame(0, 0, 390, 660, 0, 0);
});

test('shows the Arabic, transliteration and translation of the 7 verses of surah 1', async () => {
  const verses = await readVerses('1:1', '1:7');
  await renderReader('1:1');
  expect(screen.getAllByTestId(/^verse-1:/)).toHaveLength(7);
  for (const { verseKey, words, translation } of verses) {
    const card = within(screen.getByTestId(`verse-${verseKey}`));
    expect(card.getByText(words[0].text.uthmani)).toBeOnTheScreen();
    expect(card.getByText(words[0].transliteration, { exact: false })).toBeOnTheScreen();
    expect(card.getByText(translation)).toBeOnTheScreen();
  }
});

test.each([
  ['1:1', 0],
  ['9:1', 0],
  ['112:1', 1],
])('the surah of %s has %i basmala before its first verse', async (verseKey, expectedCount) => {
  await renderReader(verseKey);
  expect(screen.queryAllByTestId('basmala')).toHaveLength(expectedCount);
});

describe.each(['card', 'word'])('the %s layout', (layout) => {
  beforeEach(() => renderReader('112:1', { preferences: { layout } }));

  test('highlights only the recited word', async () => {
    await setHighlight('112:1', '112:1:2');
    await setHighlight('112:1', '112:1:3');
    const highlightedWords = screen.getAllByRole('button', { selected: true });
    expect(highlightedWords.map(({ props }) => props.testID)).toEqual(['word-112:1:3']);
  });

  test('marks the recited verse when there are no word timings', async () => {
    await setHighlight('112:2', null);
    const [testId, expectedStyle] = {
      card: ['verse-112:2', { borderColor: PALETTES.light.primary }],
      word: ['word-112:2:2', { backgroundColor: PALETTES.light.subtleFill }],
    }[layout];
    expect(screen.getByTestId(testId)).toHaveStyle(expectedStyle);
  });

  test('a highlight step renders only the two words that change', async () => {
    await setHighlight('112:1', '112:1:2');
    const renderSpy = jest.spyOn(wordGlyphsModule, 'WordGlyphs');
    await setHighlight('112:1', '112:1:3');
    const renderedWordKeys = renderSpy.mock.calls.map(([{ word }]) => word.wordKey);
    renderSpy.mockRestore();
    expect(renderedWordKeys).toEqual(['112:1:2', '112:1:3']);
  });
});

describe('the printed layout', () => {
  function listFillIds(highlight) {
    const fills = screen.queryAllByTestId(new RegExp(`^${highlight}-fill-`));
    return fills.map(({ props }) => props.testID);
  }

  /** Line 3 of page 604 holds 112:1 and 112:2. */
  function performLineAction(label) {
    const line = screen.getByTestId('line-3');
    const { name } = line.props.accessibilityActions.find((action) => action.label === label);
    fireEvent(line, 'accessibilityAction', { nativeEvent: { actionName: name } });
  }

  /** The touch ends on 112:1:1, at the right end of line 3. */
  async function touchFirstWord(verticalDistance) {
    const lines = screen.getByTestId('printed-lines');
    const end = { pageX: 350, pageY: 105 };
    fireEvent(lines, 'pressIn', { nativeEvent: { ...end, pageY: end.pageY + verticalDistance } });
    await act(async () => fireEvent.press(lines, { nativeEvent: end }));
  }

  beforeEach(() => renderReader('112:1', { preferences: { layout: 'page' } }));

  test('a tap selects the word under it', async () => {
    await touchFirstWord(0);
    expect(screen.getByTestId('selected-fill')).toBeOnTheScreen();
  });

  test('a vertical swipe selects no word', async () => {
    await touchFirstWord(80);
    expect(screen.queryByTestId('selected-fill')).toBeNull();
  });

  test('highlights only the recited word', async () => {
    await setHighlight('112:1', '112:1:2');
    await setHighlight('112:1', '112:1:3');
    expect(listFillIds('active')).toEqual(['active-fill-112:1:3']);
  });

  test('marks the recited verse when there are no word timings', async () => {
    await setHighlight('112:2', null);
    expect(listFillIds('verse')).toEqual(['verse-fill-112:2:1']);
  });

  test('a highlight step renders no text', async () => {
    await setHighlight('112:1', '112:1:2');
    const lineProps = screen.getByTestId('line-3').props;
    await setHighlight('112:1', '112:1:3');
    expect(screen.getByTestId('line-3').props).toBe(lineProps);
  });

  test("a screen reader opens the actions of a line's verse", async () => {
    performLineAction('More for this verse, 112:2');
    expect(await screen.findByText('Al-Ikhlas 2')).toBeOnTheScreen();
    await screen.findByText('Copy');
  });

  test("a screen reader opens the meaning of a line's word", async () => {
    const [{ words }] = await readVerses('112:2');
    performLineAction(words[1].text.uthmani);
    expect(await screen.findByText(words[1].meaning, {}, LOAD_OPTIONS)).toBeOnTheScreen();
  });
});

describe.each(SCRIPTS)('the %s script', (script) => {
  const testIfInstalled = isScriptInstalled(script) ? test : test.skip;

  testIfInstalled('each tapped word of 71:23 shows its meaning and plays its clip', async () => {
    const [{ words }] = await readVerses('71:23');
    const player = {
      loadSource: jest.fn().mockResolvedValue({}),
      startPlayback() {},
      pausePlayback() {},
    };
    const services = {
      audio: { createPlayer: () => player },
      network: { isOnline: async () => true },
    };
    mockServerReply({ reciters: [], wordClipSurahs: [71] });
    await renderReader('71:23', { preferences: { script }, services });

    expect(words).toHaveLength(13);
    for (const { wordKey, position, text, meaning } of words) {
      fireEvent.press(within(screen.getByTestId(`word-${wordKey}`)).getByText(text[script]));
      expect(await screen.findByText(meaning, {}, LOAD_OPTIONS)).toBeOnTheScreen();
      const uri = expect.stringContaining(`/words/71/23/${position}.mp3`);
      await waitFor(
        () => expect(player.loadSource).toHaveBeenLastCalledWith({ uri }),
        LOAD_OPTIONS,
      );
    }
  });
});
