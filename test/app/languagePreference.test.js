import '../../src/i18n';
import { waitFor } from '@testing-library/react-native';
import i18next, { t } from 'i18next';
import {
  applyLanguagePreference,
  followLanguagePreference,
} from '../../src/i18n/languagePreference';
import { updatePreferences } from '../../src/store/preferences';
import { useToastStore } from '../../src/store/toast';
import { createFakeServices } from './support/fakeServices';

const { databases } = createFakeServices();
const getRows = jest.fn();
const services = {
  locale: { listLanguageCodes: () => ['de', 'fr'] },
  databases: {
    async openBundledDatabase(asset) {
      getRows.mockImplementation((await databases.openBundledDatabase(asset)).getRows);
      return { getRows };
    },
  },
};

function chooseLanguage(appLang) {
  updatePreferences({ appLang });
  return applyLanguagePreference(services);
}

function failNextRead() {
  getRows.mockRejectedValueOnce({ code: 'storage_full' });
}

beforeEach(() => chooseLanguage('en'));

test("without a choice, loads the first of the phone's languages that the app has", async () => {
  await chooseLanguage(null);
  expect(t('back')).toBe('Retour');
});

test('a later choice wins over a language that is still loading', async () => {
  await Promise.all([chooseLanguage('ar'), chooseLanguage('en')]);
  expect(i18next.language).toBe('en');
});

test('reports a language that cannot be loaded', async () => {
  failNextRead();
  await chooseLanguage('id');
  expect(useToastStore.getState().toast.message).toBe(t('errors:storage_full', { lng: 'en' }));
});

test('loads a language that is chosen again after a failure', async () => {
  failNextRead();
  await chooseLanguage('ur');
  const unsubscribe = followLanguagePreference(services);
  updatePreferences({ appLang: 'ur' });
  unsubscribe();
  await waitFor(() => expect(i18next.language).toBe('ur'));
});
