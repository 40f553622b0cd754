import { LESSON_DURATIONS, TRIAL_DURATION_MIN } from '@rehal/domain/marketplace/tutors';
import { CURRENCIES } from '@rehal/domain/money';
import { useTranslation } from 'react-i18next';
import { usePlatformFeeQuery } from '../../../api/teaching';
import { useFormatters } from '../../../hooks/useFormatters';
import { getControlProps } from '../../../utils/getControlProps';
import {
  AppText,
  Field,
  FormTextField,
  ListCard,
  Notice,
  SingleChoiceChips,
  SwitchRow,
} from '../../kit';

export function PriceFields({ form }) {
  const { t } = useTranslation('teaching');
  const { formatNumber } = useFormatters();
  const { data: feePercent } = usePlatformFeeQuery();
  return (
    <>
      {feePercent > 0 && (
        <Notice tone="neutral" message={t('profile.fee', { percent: formatNumber(feePercent) })} />
      )}
      <Field label={t('profile.currency')}>
        <SingleChoiceChips options={CURRENCIES} {...getControlProps(form, 'currency')} />
      </Field>
      {LESSON_DURATIONS.map((minutes) => (
        <FormTextField
          key={minutes}
          form={form}
          name={`rate${minutes}Minor`}
          label={t('profile.rate', { minutes, currency: form.values.currency })}
          inputMode="decimal"
        />
      ))}
      <AppText variant="caption" color="mutedText">
        {t('profile.rateHint')}
      </AppText>
      <ListCard>
        <SwitchRow
          icon="gift-outline"
          title={t('profile.trial')}
          subtitle={t('profile.trialHint', { minutes: TRIAL_DURATION_MIN })}
          {...getControlProps(form, 'offersTrial')}
        />
      </ListCard>
    </>
  );
}
