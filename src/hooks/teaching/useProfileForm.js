import { formatAmountInput } from '@rehal/domain/schemas/amountField';
import { tutorProfileFormSchema } from '@rehal/domain/schemas/teachingForms';
import { useTranslation } from 'react-i18next';
import { useSaveProfileMutation } from '../../api/tutorProfile';
import { useCloseWhenSaved } from '../useCloseWhenSaved';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm } from '../useForm';

export function useProfileForm(tutor) {
  const { t } = useTranslation('teaching');
  const saveProfile = useSaveProfileMutation();
  const form = useForm({
    schema: tutorProfileFormSchema,
    initialValues: {
      ...tutor,
      rate30Minor: formatAmountInput(tutor.rate30Minor, tutor.currency),
      rate45Minor: formatAmountInput(tutor.rate45Minor, tutor.currency),
      rate60Minor: formatAmountInput(tutor.rate60Minor, tutor.currency),
      payoutAccountId: tutor.payoutAccountId ?? '',
    },
    onSubmit: (profile) => saveProfile.mutateAsync(profile),
  });
  useDiscardGuard(form.dirty && !saveProfile.isSuccess);
  useCloseWhenSaved(saveProfile.isSuccess, t('profile.saved'));
  return form;
}
