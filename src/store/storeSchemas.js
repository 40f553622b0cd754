// What the app relies on in the saved state of each persisted store. A field may be absent.
import { ASR_SCHOOLS, HIGH_LATITUDE_RULES, METHOD_IDS } from '@rehal/domain/prayer/methods';
import { createVerseKeyField, createWordKeyField } from '@rehal/domain/schemas/fields';
import { verseRangeField } from '@rehal/domain/schemas/verseRange';
import { array, boolean, number, object, string } from '@rehal/domain/schemas/yup';
import { PREFERENCES_COLLECTION } from '@rehal/domain/sync/collections/preferences';

const requiredText = string().required();
const requiredNumber = number().required();

/** An object with any keys, whose values match `valueField`. */
function createMapField(valueField) {
  return object().test((map = {}) =>
    Object.values(map).every((value) => valueField.isValidSync(value, { strict: true })),
  );
}

const verseKeyField = createVerseKeyField().nullable();
const learnerField = object({ id: requiredText, label: string().nullable() });
const assignmentField = object({ id: requiredText }).required();
const correctionField = object({ id: requiredText, wordKey: createWordKeyField().required() });
const reciterField = object({ id: requiredText, name: requiredText });
const downloadsField = array(object({ reciter: reciterField.required(), surah: requiredNumber }));
const writesField = array(object({ id: requiredText, method: requiredText, path: requiredText }));
const locationField = object({
  lat: requiredNumber,
  lng: requiredNumber,
  tz: requiredText,
  cityLabel: requiredText,
  translatedCityLabels: object().required(),
});
const catalogField = object({
  reciters: array(reciterField.shape({ surahs: array(object()).required() })).required(),
  wordClipSurahs: array().required(),
});
const hifzFeedbackField = object({
  confirmations: array(verseRangeField).required(),
  correctedAtByVerseKey: object().required(),
});

export const FIELD_SCHEMAS_BY_STORE = {
  audioCatalog: { catalog: catalogField.nullable() },
  audioDownloads: { downloads: downloadsField },
  guestMerge: { hasAsked: boolean() },
  hifzFeedback: { feedbackByLearnerId: createMapField(hifzFeedbackField) },
  homework: {
    listsByLearnerId: createMapField(array(assignmentField)),
    correctionsByLearnerId: createMapField(array(correctionField.required())),
    recordingDrafts: array(object({ assignment: assignmentField })),
  },
  lastPlayed: { verseKey: verseKeyField },
  lastSync: { syncedAtMs: number().nullable(), databaseId: number().nullable() },
  learnTab: { prefersTeaching: boolean(), learners: array(learnerField) },
  lessonReminders: { lessons: array(object({ lessonId: requiredText, startAt: requiredText })) },
  listenSettings: { speed: number(), pauseRatio: number(), continuesToNextSurah: boolean() },
  notificationSettings: {
    lessonLeadMinutes: array(number()),
    hasOpenedExactAlarmSettings: boolean(),
  },
  pendingAudioDownloads: { items: downloadsField },
  prayerSettings: {
    location: locationField.nullable(),
    method: string().oneOf(METHOD_IDS).nullable(),
    asrSchool: string().oneOf(ASR_SCHOOLS).nullable(),
    highLatitudeRule: string().oneOf(HIGH_LATITUDE_RULES),
    corrections: createMapField(number()),
    reminders: createMapField(object({ on: boolean(), offsetMin: requiredNumber })),
  },
  preferences: {
    ...PREFERENCES_COLLECTION.valueSchema.fields,
    theme: string(),
    hasCompletedOnboarding: boolean(),
  },
  reading: { lastVerseKey: verseKeyField, tafsirWorkId: string().nullable() },
  reportDrafts: { drafts: createMapField(object()) },
  revocations: { tokenHashes: array(requiredText) },
  selectedLearner: { learner: learnerField.nullable() },
  serverClock: { offsetMs: number() },
  shelfPreferences: { fontSize: number() },
  user: {
    user: object({
      id: requiredText,
      displayName: string().nullable(),
      role: array(requiredText),
      tz: string().nullable(),
    }).nullable(),
  },
  writeQueue: { writes: writesField, rejectedUploads: writesField },
};
