import { APP_LANGUAGES } from '@rehal/domain/languages';
import { convertToMajorUnits, markSymbolDirection } from '@rehal/domain/money';
import { getZoneCityName } from '@rehal/domain/time';
import { DateTime } from 'luxon';
import { getTranslator } from '../../translations.js';

const INSTANT_STYLE = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  ...DateTime.TIME_24_SIMPLE,
};

function formatValue(value, recipient) {
  const { locale } = APP_LANGUAGES[recipient.appLang];
  if (Array.isArray(value)) return value.map((item) => formatValue(item, recipient)).join('\n');
  if (value instanceof Date) {
    const dateTime = DateTime.fromJSDate(value, { zone: recipient.tz, locale });
    return `${dateTime.toLocaleString(INSTANT_STYLE)} (${getZoneCityName(recipient.tz)})`;
  }
  if (value?.currency) {
    const { amountMinor, currency } = value;
    const amount = convertToMajorUnits(amountMinor, currency);
    return markSymbolDirection(amount.toLocaleString(locale, { style: 'currency', currency }));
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
