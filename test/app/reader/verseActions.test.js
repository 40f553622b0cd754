import { act, fireEvent, screen } from '@testing-library/react-native';
import { getVerseText } from '../../../src/data/verses';
import { hideToast } from '../../../src/store/toast';
import { LOAD_OPTIONS, readVerses, renderReader } from '../support/renderReader';

async function pressVerseAction(label, sharing) {
  await renderReader('112:1', { services: { sharing } });
  fireEvent(screen.getByTestId('word-112:2:1'), 'longPress');
  const button = await screen.findByText(label, {}, LOAD_OPTIONS);
  await act(async () => fireEvent.press(button));
}

async function readExpectedQuotation() {
  const [verse] = await readVerses('112:2');
  return `${getVerseText(verse, 'uthmani')}\n\n${verse.translation}\n\nAl-Ikhlas 112:2`;
}

beforeEach(() => hideToast());

test('Copy puts the verse, its translation and its reference on the clipboard', async () => {
  const copyText = jest.fn().mockResolvedValue(true);
  await pressVerseAction('Copy', { copyText });
  await screen.findByText(/copied/i);
  expect(copyText).toHaveBeenCalledWith(await readExpectedQuotation());
});

test('Share offers the verse, its translation and its reference', async () => {
  const expectedQuotation = await readExpectedQuotation();
  const shareText = jest.fn().mockResolvedValue({});
  await pressVerseAction('Share', { shareText });
  expect(shareText).toHaveBeenCalledWith(expectedQuotation);
});
