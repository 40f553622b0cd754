import { fireEvent, screen } from '@testing-library/react-native';
import { TeachingBoard } from '../../../src/components/tajweed/TeachingBoard';
import { TeachingBoardPicker } from '../../../src/components/tajweed/TeachingBoardPicker';
import { renderScreen } from '../support/renderScreen';

const UNIT_BOARD = { kind: 'unit', unitId: 'qalqalah', pageIndex: 0, pointedItem: 'letter:dal' };

function renderBoard(board, onChange) {
  renderScreen(() => <TeachingBoard board={board} onChange={onChange} />);
}

test('reports the point that the tutor taps', async () => {
  const onChange = jest.fn();
  renderBoard({ kind: 'mouth', pointedItem: null }, onChange);
  await screen.findAllByRole('button', { name: 'Listen' });
  fireEvent.press(screen.getByRole('radio', { name: 'The middle of the throat' }));
  expect(onChange).toHaveBeenCalledWith({ kind: 'mouth', pointedItem: 'point:3' });
});

test('marks the pointed letter', async () => {
  renderBoard({ kind: 'letters', pointedItem: 'letter:qaf' });
  expect(await screen.findByRole('radio', { name: 'qaf' })).toBeChecked();
});

test('clears the pointer when the tutor turns the page', async () => {
  const onChange = jest.fn();
  renderBoard(UNIT_BOARD, onChange);
  await screen.findByRole('radio', { name: 'dal' });
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(onChange).toHaveBeenCalledWith({ ...UNIT_BOARD, pageIndex: 1, pointedItem: null });
});

test('gives the student no page controls', async () => {
  renderBoard(UNIT_BOARD);
  await screen.findByRole('radio', { name: 'dal' });
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test('the picker opens a unit at its first page', async () => {
  const onSelect = jest.fn();
  renderScreen(() => <TeachingBoardPicker isOpen onClose={jest.fn()} onSelect={onSelect} />);
  fireEvent.press(await screen.findByText('Qalqalah'));
  expect(onSelect).toHaveBeenCalledWith({ ...UNIT_BOARD, pointedItem: null });
});
