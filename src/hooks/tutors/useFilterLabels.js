import { TIME_OF_DAY_HOURS } from '@rehal/domain/marketplace/timesOfDay';
import { parsePriceRange } from '@rehal/domain/marketplace/tutorFilters';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import { useWeekdayFormatter } from '../useWeekdayFormatter';
import { useTutorLabels } from './useTutorLabels';

export function useFilterLabels() {
  const { t } = useTranslation('tutors');
  const { formatMoney } = useFormatters();
  const formatWeekday = useWeekdayFormatter('shortWeekday');
  const { getLanguageName } = useTutorLabels();

  // For each filter, the function that names one of its values.
  const labelGetters = {
    speciality: (speciality) => t(`specialities.${speciality}`),
    gender: (gender) => t(`genders.${gender}`),
    language: getLanguageName,
    currency: (currency) => currency,
    weekday: formatWeekday,
    timeOfDay: (timeOfDay) => t(`timesOfDay.${timeOfDay}`),
  };

  /** "Evening 17 – 24". */
  function describeTimeOfDay(timeOfDay) {
    const { startHour, endHour } = TIME_OF_DAY_HOURS[timeOfDay];
    return `${labelGetters.timeOfDay(timeOfDay)} ${startHour} – ${endHour}`;
  }

  function formatPriceRange(filters) {
    const { minPrice, maxPrice } = parsePriceRange(filters);
    const formatBound = ({ amountMinor = 0 }) => formatMoney(amountMinor, filters.currency);
    if (maxPrice.amountMinor !== undefined)
      return `${formatBound(minPrice)} – ${formatBound(maxPrice)}`;
    return minPrice.amountMinor ? `${formatBound(minPrice)}+` : filters.currency;
  }

  /** Returns the labels of the values that are set, for each group of the filter sheet. */
  function listSelectedLabels(filters) {
    const listLabels = (name) => [filters[name] ?? []].flat().map(labelGetters[name]);
    return {
      speciality: listLabels('speciality'),
      gender: listLabels('gender'),
      language: listLabels('language'),
      price: filters.currency ? [formatPriceRange(filters)] : [],
      availability: [...listLabels('weekday'), ...listLabels('timeOfDay')],
    };
  }

  return { labelGetters, describeTimeOfDay, listSelectedLabels };
}
