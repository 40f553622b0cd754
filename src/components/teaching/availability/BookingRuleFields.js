import { MINUTES_PER_HOUR } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getControlProps } from '../../../utils/getControlProps';
import { Card, Field, SingleChoiceChips } from '../../kit';

const OPTIONS_BY_FIELD = {
  bufferMinutes: [0, 5, 10, 15, 30, 60],
  minNoticeMinutes: [0, 1, 2, 4, 12, 24, 48, 72].map((hours) => hours * MINUTES_PER_HOUR),
};

export function BookingRuleFields({ form }) {
  const { t } = useTranslation('teaching');
  const { formatDuration } = useFormatters();
  return Object.entries(OPTIONS_BY_FIELD).map(([name, options]) => (
    <Card key={name}>
      <Field label={t(`rules.${name}.label`)} hint={t(`rules.${name}.hint`)}>
        <SingleChoiceChips
          options={options}
          getLabel={(minutes) => (minutes === 0 ? t('rules.none') : formatDuration(minutes))}
          {...getControlProps(form, name)}
        />
      </Field>
    </Card>
  ));
}
