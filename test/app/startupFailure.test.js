import './support/nativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import frenchMessages from '../../src/i18n/locales/fr/common.json';
import { locale } from '../../src/services/locale';
import { renderApp } from './support/renderApp';

test("shows the error screen in the phone's language when storage cannot be read", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(locale, 'listLanguageCodes').mockReturnValue(['fr']);
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('disk I/O error'));
  renderApp('https://rehal.example');
  expect(await screen.findByText(frenchMessages.crash.title)).toBeOnTheScreen();
});
