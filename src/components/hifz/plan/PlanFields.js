import { DAILY_TARGET_RANGE, PLAN_DIRECTIONS, PLAN_SCOPES } from '@rehal/domain/hifz/plan';
import { useTranslation } from 'react-i18next';
import { getFormFieldError } from '../../../hooks/useForm';
import { getControlProps } from '../../../utils/getControlProps';
import { Chip, ChipGroup, Field, ListCard, SegmentedControl, Stepper } from '../../kit';
import { DivisionPickerRow } from './DivisionPickerRow';

const SCOPE_PICKERS = {
  juz: { kind: 'juz', name: 'juzNumbers' },
  surahs: { kind: 'surah', name: 'surahs' },
};
const SUGGESTED_TARGETS = [3, 5, 10, 20, 50];

export function PlanFields({ form }) {
  const { t } = useTranslation('hifz');
  const { scope, direction, dailyTarget, known } = form.values;
  const picker = SCOPE_PICKERS[scope];
  return (
    <>
      <Field label={t('plan.scope')} error={picker && getFormFieldError(form, picker.name)}>
        <SegmentedControl
          label={t('plan.scope')}
          options={PLAN_SCOPES.map((value) => ({ value, label: t(`plan.scopes.${value}`) }))}
          {...getControlProps(form, 'scope')}
        />
        {picker && (
          <ListCard key={scope}>
            <DivisionPickerRow
              title={t(`plan.choose.${picker.kind}`)}
              kind={picker.kind}
              {...getControlProps(form, picker.name)}
            />
          </ListCard>
        )}
      </Field>
      <Field label={t('plan.direction')} hint={t(`plan.directionHints.${direction}`)}>
        <SegmentedControl
          label={t('plan.direction')}
          options={PLAN_DIRECTIONS.map((value) => ({
            value,
            label: t(`plan.directions.${value}`),
          }))}
          {...getControlProps(form, 'direction')}
        />
      </Field>
      <Field label={t('plan.dailyTarget')}>
        <Stepper
          label={t('plan.dailyTarget')}
          valueText={t('reader:location.verseCount', { count: dailyTarget })}
          {...DAILY_TARGET_RANGE}
          {...getControlProps(form, 'dailyTarget')}
        />
        <ChipGroup>
          {SUGGESTED_TARGETS.map((target) => (
            <Chip
              key={target}
              role="radio"
              label={String(target)}
              isSelected={target === dailyTarget}
              onPress={() => form.setFieldValue('dailyTarget', target)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('plan.known.title')} hint={t('plan.known.hint')}>
        <ListCard>
          {Object.values(SCOPE_PICKERS).map(({ kind, name }) => (
            <DivisionPickerRow
              key={kind}
              title={t(`plan.known.${kind}`)}
              kind={kind}
              value={known[name]}
              onChange={(numbers) => form.setFieldValue('known', { ...known, [name]: numbers })}
            />
          ))}
        </ListCard>
      </Field>
    </>
  );
}
