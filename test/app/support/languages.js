import '../../../src/i18n';
import i18next from 'i18next';
import { loadMessages } from '../../../src/i18n/loadMessages';
import { createFakeServices } from './fakeServices';

export async function changeLanguage(language) {
  await loadMessages(createFakeServices().databases, language);
  await i18next.changeLanguage(language);
}
