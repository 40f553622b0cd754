import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { Path } from 'react-native-svg';
import { ArticleScreen } from '../../src/screens/shelf/ArticleScreen';
import { saveValues, selectRecord, useRecordStore } from '../../src/store/records';
import { setArticleFontSize } from '../../src/store/shelfPreferences';
import { changeLanguage } from './support/languages';
import { renderScreen } from './support/renderScreen';

async function renderArticle(articleId) {
  renderScreen(ArticleScreen, { params: { articleId } });
  await screen.findByRole('button', { name: i18next.t('shelf:textSize.title') });
}

function getRecordValue(collection, key) {
  return selectRecord(useRecordStore.getState(), collection, key)?.value;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  useRecordStore.setState({ collections: {} });
  await changeLanguage('en');
});

test('a guide shows one step at a time', async () => {
  await renderArticle('ablution');
  await pressButton('Next');
  expect(await screen.findByText('Wash your hands')).toBeOnTheScreen();
  expect(screen.queryByText('Intend, and begin')).toBeNull();
});

test('a step draws its picture with react-native-svg', async () => {
  await renderArticle('ablution');
  const picture = screen.getByRole('img', { name: 'A tap running gently into a basin' });
  await waitFor(() => expect(picture.findAllByType(Path)).not.toHaveLength(0));
});

test('a guide reopens at the step that was left', async () => {
  await renderArticle('ablution');
  await pressButton('Next');
  await pressButton('Next');
  screen.unmount();
  await renderArticle('ablution');
  expect(screen.getByText('Step 3 of 10')).toBeOnTheScreen();
});

test('a guide stays finished after stepping back from its last step', async () => {
  await renderArticle('ablution');
  while (screen.queryByRole('button', { name: 'Next' })) await pressButton('Next');
  await pressButton('Previous');
  expect(getRecordValue('articlePositions', 'ablution')).toEqual({
    blockIndex: 0,
    isFinished: true,
  });
});

test('a position beyond the end opens the first step', async () => {
  await saveValues('articlePositions', { ablution: { blockIndex: 500, isFinished: false } });
  await renderArticle('ablution');
  expect(screen.getByText('Step 1 of 10')).toBeOnTheScreen();
});

test('ticking a checklist item saves its record', async () => {
  await renderArticle('packing');
  await userEvent.press(await screen.findByRole('checkbox', { name: /your will/ }));
  expect(getRecordValue('checklistItems', 'packing/will')).toEqual({ isChecked: true });
});

test('paragraphs follow the chosen text size', async () => {
  await renderArticle('ablution');
  act(() => setArticleFontSize(24));
  expect(screen.getByText(/^Intend in your heart/)).toHaveStyle({ fontSize: 24 });
});

test('an untranslated article appears in English with a notice', async () => {
  await changeLanguage('fr');
  await renderArticle('ablution');
  expect(screen.getByText('Intend, and begin')).toBeOnTheScreen();
  expect(screen.getByText(/s’affichent en anglais/)).toBeOnTheScreen();
});

test.each(['packing', 'daily-supplications'])(
  '%s says that a model wrote it',
  async (articleId) => {
    await renderArticle(articleId);
    expect(await screen.findByText(/written by an AI model.*not been reviewed/)).toBeOnTheScreen();
  },
);

test('an unknown article offers the shelf', async () => {
  renderScreen(ArticleScreen, { params: { articleId: 'unknown' } });
  expect(await screen.findByRole('button', { name: 'Browse the shelf' })).toBeOnTheScreen();
});
