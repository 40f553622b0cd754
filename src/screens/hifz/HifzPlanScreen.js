import { getIsoDate } from '@rehal/domain/hifz/days';
import { DEFAULT_PLAN } from '@rehal/domain/hifz/plan';
import { hifzPlanFormSchema } from '@rehal/domain/schemas/hifz';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanEstimate } from '../../components/hifz/plan/PlanEstimate';
import { PlanFields } from '../../components/hifz/plan/PlanFields';
import { Button, Header, Screen } from '../../components/kit';
import { useHifzPlan, useHifzSource } from '../../hooks/hifz/useHifzRecords';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useCloseWhenSaved } from '../../hooks/useCloseWhenSaved';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { savePlan } from '../../store/hifz';

const NOTHING_KNOWN = { juzNumbers: [], surahs: [] };

export function HifzPlanScreen() {
  const { t } = useTranslation('hifz');
  const source = useHifzSource();
  const plan = useHifzPlan() ?? { ...DEFAULT_PLAN, startDate: getIsoDate(source.today) };
  const { label } = useSelectedLearner();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    schema: hifzPlanFormSchema,
    initialValues: { ...plan, known: NOTHING_KNOWN },
    async onSubmit(values) {
      await savePlan(source, values);
      setIsSaved(true);
    },
  });
  useDiscardGuard(form.dirty && !isSaved);
  useCloseWhenSaved(isSaved, t('plan.saved'));

  const footer = (
    <>
      <PlanEstimate values={form.values} today={source.today} />
      <Button label={t('plan.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen header={<Header title={t('plan.title')} subtitle={label} />} footer={footer}>
      <PlanFields form={form} />
    </Screen>
  );
}
