import { APP_LANGUAGES } from '@rehal/domain/languages';
import { convertToMajorUnits, markSymbolDirection } from '@rehal/domain/money';
import { DateTime } from 'luxon';
import { getTranslator } from '../../translations.js';

const INSTANT_STYLE = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  ...DateTime.TIME_24_SIMPLE,
};

function formatInstant(instant, zone, locale) {
  const dateTime = DateTime.fromJSDate(instant, { zone, locale });
  const zonePart = dateTime
    .toLocaleParts({ timeZoneName: 'shortGeneric' })
    .find(({ type }) => type === 'timeZoneName');
  return `${dateTime.toLocaleString(INSTANT_STYLE)} (${zonePart.value})`;
}

function formatValue(value, recipient) {
  const { locale, direction } = APP_LANGUAGES[recipient.appLang];
  if (Array.isArray(value)) return value.map((item) => formatValue(item, recipient)).join('\n');
  if (value instanceof Date) return formatInstant(value, recipient.tz, locale);
  if (value?.currency) {
    const { amountMinor, currency } = value;
    const amount = convertToMajorUnits(amountMinor, currency);
    const amountText = amount.toLocaleString(locale, { style: 'currency', currency });
    return markSymbolDirection(amountText, direction);
  }
  return value;
}

/** A user has no display name before choosing one and after deleting the account. */
export function formatUserName(user, recipient) {
  return user.displayName ?? getTranslator(recipient.appLang, 'marketplace')('unnamedUser');
}

export function renderNotice({ recipient, namespace, kind, values = {} }) {
  const t = getTranslator(recipient.appLang, namespace);
  const formattedValues = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, formatValue(value, recipient)]),
  );
  return {
    subject: t(`${kind}.subject`, formattedValues),
    text: t(`${kind}.text`, formattedValues).trim(),
  };
}
