import { useTranslation } from 'react-i18next';
import { useCitiesQuery } from '../../data/cities';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { joinLabels } from '../../utils/joinDetails';
import { EmptyState, ListCard, ListRow, QueryView } from '../kit';

// The province is shown only where it tells two results apart, because it is not translated.
function describeRegion(city, cities, language) {
  const isAmbiguous = cities.some(
    ({ id, name, countryCode }) =>
      id !== city.id && name === city.name && countryCode === city.countryCode,
  );
  return joinLabels([isAmbiguous && city.province, city.countryNames[language]]);
}

/** The cities that match `searchText`, or suggestions while it is empty. */
export function CityList({ searchText, suggestionTz, renderTrailing, onSelect }) {
  const { t, i18n } = useTranslation('prayer');
  const query = useCitiesQuery(searchText.trim(), suggestionTz);
  const handleSelect = useSelectionFeedback(onSelect);

  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('location.noResultsTitle')}
        message={t('location.noResultsMessage')}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(cities) => (
        <ListCard>
          {cities.map((city) => (
            <ListRow
              key={city.id}
              title={city.translatedNames[i18n.language] ?? city.name}
              subtitle={describeRegion(city, cities, i18n.language)}
              trailing={renderTrailing?.(city)}
              onPress={() => handleSelect(city)}
            />
          ))}
        </ListCard>
      )}
    </QueryView>
  );
}
