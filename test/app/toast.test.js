import { act, screen } from '@testing-library/react-native';
import { showTranslatedToast } from '../../src/store/toast';
import { changeLanguage } from './support/languages';
import { renderScreen } from './support/renderScreen';

test('a message from before the language loaded appears in that language', async () => {
  showTranslatedToast('back');
  renderScreen(() => null);
  await act(() => changeLanguage('fr'));
  expect(screen.getByText('Retour')).toBeOnTheScreen();
});
