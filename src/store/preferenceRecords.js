// Preferences belong to the phone. While an account is active, each one is mirrored in a record.
import {
  PREFERENCES_COLLECTION,
  SYNCED_PREFERENCE_NAMES,
} from '@rehal/domain/sync/collections/preferences';
import { updatePreferences, usePreferencesStore } from './preferences';
import { findRecord, putEntries, saveValues, useRecordStore } from './records';
import { GUEST_SCOPE } from './storage';

const COLLECTION = PREFERENCES_COLLECTION.name;
// Each phone asks for its language when it is set up, so only a later change of it is shared.
const SEEDED_NAMES = SYNCED_PREFERENCE_NAMES.filter((name) => name !== 'appLang');

function isAccountActive() {
  return useRecordStore.getState().scope !== GUEST_SCOPE;
}

/** Returns undefined when the account has no record for the preference. */
function getAccountPreference(name) {
  return findRecord({ collection: COLLECTION, key: name })?.value?.[name];
}

function saveChangedPreferences(preferences, previousPreferences) {
  if (!isAccountActive()) return;
  const values = SYNCED_PREFERENCE_NAMES.filter(
    (name) => preferences[name] !== previousPreferences[name],
  )
    .filter((name) => preferences[name] !== getAccountPreference(name))
    .map((name) => [name, { [name]: preferences[name] }]);
  if (values.length > 0) saveValues(COLLECTION, Object.fromEntries(values));
}

function applyAccountPreferences() {
  const preferences = usePreferencesStore.getState();
  const changes = SYNCED_PREFERENCE_NAMES.map((name) => [name, getAccountPreference(name)]).filter(
    ([name, value]) => value !== undefined && value !== preferences[name],
  );
  if (changes.length > 0) updatePreferences(Object.fromEntries(changes));
}

/**
 * The phone's values get the earliest time, so any that the account has will win. Defaults are
 * included: otherwise a sign-in on a borrowed phone would replace them on the account's own.
 */
function seedAccountPreferences() {
  if (!isAccountActive()) return;
  const preferences = usePreferencesStore.getState();
  const entries = SEEDED_NAMES.filter((name) => getAccountPreference(name) === undefined).map(
    (key) => ({
      collection: COLLECTION,
      key,
      value: { [key]: preferences[key] },
      updatedAt: 0,
      isDirty: true,
    }),
  );
  putEntries(entries);
}

function handleRecordChange(state, previousState) {
  if (state.collections[COLLECTION] !== previousState.collections[COLLECTION])
    applyAccountPreferences();
  if (state.scope !== previousState.scope) seedAccountPreferences();
}

/** Returns the function that unsubscribes. */
export function mirrorPreferences() {
  applyAccountPreferences();
  seedAccountPreferences();
  const unsubscribers = [
    usePreferencesStore.subscribe(saveChangedPreferences),
    useRecordStore.subscribe(handleRecordChange),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
