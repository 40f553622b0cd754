import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  /** The phone's languages, most preferred first. */
  listLanguageCodes: () => getLocales().map(({ languageTag }) => languageTag.split('-')[0]),
  getTimeZone: () => getCalendars()[0].timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
