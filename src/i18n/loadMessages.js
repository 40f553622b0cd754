import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import i18next from 'i18next';
import MESSAGES_DATABASE from '../../assets/generated/messages.db';

const SELECT_MESSAGES = 'SELECT namespace, messages FROM namespaces WHERE language = ?';

const loadedLanguages = new Set([DEFAULT_LANGUAGE]);
let databasePromise = null;

/** Concurrent calls share one connection. After a failure, the next call opens it again. */
function openMessagesDatabase(databases) {
  databasePromise ??= databases.openBundledDatabase(MESSAGES_DATABASE).catch((error) => {
    databasePromise = null;
    throw error;
  });
  return databasePromise;
}

/** Adds the interface text of `language`, which the content build stores in an asset, to i18next. */
export async function loadMessages(databases, language) {
  if (loadedLanguages.has(language)) return;
  const database = await openMessagesDatabase(databases);
  for (const { namespace, messages } of await database.getRows(SELECT_MESSAGES, [language])) {
    i18next.addResourceBundle(language, namespace, JSON.parse(messages));
  }
  loadedLanguages.add(language);
}
