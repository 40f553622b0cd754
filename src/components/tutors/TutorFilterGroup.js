import { DISPLAYED_WEEKDAYS, TIMES_OF_DAY } from '@rehal/domain/marketplace/timesOfDay';
import { parsePriceRange } from '@rehal/domain/marketplace/tutorFilters';
import { GENDERS, SPECIALITIES } from '@rehal/domain/marketplace/tutors';
import { CURRENCIES } from '@rehal/domain/money';
import { MAX_LANGUAGE_COUNT } from '@rehal/domain/schemas/tutors';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useZoneCityName } from '../../data/cities';
import { useFilterLabels } from '../../hooks/tutors/useFilterLabels';
import { TUTOR_LANGUAGES } from '../../hooks/tutors/useTutorLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { getFieldErrorMessage } from '../../utils/errorMessages';
import {
  AppText,
  Column,
  Field,
  MultipleChoiceChips,
  OptionalChoiceChips,
  Row,
  SwitchRow,
  TextField,
} from '../kit';

function PriceFields({ filters, onChange }) {
  const { t } = useTranslation('tutors');
  return (
    <Row gap="md" style={styles.priceFields}>
      {Object.entries(parsePriceRange(filters)).map(([name, { error }]) => (
        <Column key={name} isFlexible>
          <TextField
            label={t(`filters.${name}`, { currency: filters.currency })}
            inputMode="decimal"
            value={filters[name]}
            error={error && getFieldErrorMessage(error)}
            onChangeText={(text) => onChange({ ...filters, [name]: text })}
          />
        </Column>
      ))}
    </Row>
  );
}

/** The controls of one `group` of the filter sheet. */
export function TutorFilterGroup({ group, filters, onChange }) {
  const { t } = useTranslation('tutors');
  const city = useZoneCityName(useFormatters().viewerTz);
  const { labelGetters, describeTimeOfDay } = useFilterLabels();
  const bindValue = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const bindChips = (name) => ({ ...bindValue(name), getLabel: labelGetters[name] });

  const controlsByGroup = {
    speciality: <MultipleChoiceChips options={SPECIALITIES} {...bindChips('speciality')} />,
    gender: <OptionalChoiceChips options={GENDERS} {...bindChips('gender')} />,
    language: (
      <MultipleChoiceChips
        options={TUTOR_LANGUAGES}
        maxCount={MAX_LANGUAGE_COUNT}
        {...bindChips('language')}
      />
    ),
    price: (
      <>
        <AppText variant="caption" color="mutedText">
          {t('filters.priceHint')}
        </AppText>
        <OptionalChoiceChips options={CURRENCIES} {...bindChips('currency')} />
        {filters.currency && <PriceFields filters={filters} onChange={onChange} />}
      </>
    ),
    availability: (
      <>
        <MultipleChoiceChips options={DISPLAYED_WEEKDAYS} {...bindChips('weekday')} />
        <Field label={t('filters.timeOfDay')} counter={t('zoneTime', { city })}>
          <MultipleChoiceChips
            options={TIMES_OF_DAY}
            getLabel={describeTimeOfDay}
            {...bindValue('timeOfDay')}
          />
        </Field>
      </>
    ),
    options: (
      <Column>
        <SwitchRow
          icon="shield-checkmark-outline"
          title={t('verified')}
          subtitle={t('filters.verifiedHint')}
          {...bindValue('verified')}
        />
        <SwitchRow icon="gift-outline" title={t('freeTrial')} {...bindValue('offersTrial')} />
      </Column>
    ),
  };
  return <Column gap="sm">{controlsByGroup[group]}</Column>;
}

const styles = StyleSheet.create({
  priceFields: { alignItems: 'flex-start' },
});
