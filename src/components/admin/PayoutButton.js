import { formatAmountInput } from '@rehal/domain/schemas/amountField';
import { createPayoutFormSchema } from '@rehal/domain/schemas/teachingForms';
import { useTranslation } from 'react-i18next';
import { usePayoutMutation } from '../../api/admin';
import { useActionDialog } from '../../hooks/admin/useActionDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, FormTextField } from '../kit';
import { ActionDialog } from './ActionDialog';

export function PayoutButton({ tutorId, balance: { currency, balanceMinor } }) {
  const { t } = useTranslation('admin');
  const { formatMoney } = useFormatters();
  const dialog = useActionDialog({
    schema: createPayoutFormSchema(balanceMinor),
    mutation: usePayoutMutation(tutorId),
    initialValues: {
      amountMinor: formatAmountInput(balanceMinor, currency),
      currency,
      reference: '',
    },
    successMessage: t('payouts.done'),
  });
  return (
    <>
      <Button isCompact variant="tonal" label={t('payouts.record')} onPress={dialog.openDialog} />
      <ActionDialog
        dialog={dialog}
        title={t('payouts.record')}
        message={t('payouts.message')}
        confirmLabel={t('decisions.confirm')}
      >
        <FormTextField
          form={dialog.form}
          name="amountMinor"
          label={t('payouts.amount', { currency })}
          hint={t('payouts.owed', { amount: formatMoney(balanceMinor, currency) })}
          inputMode="decimal"
        />
        <FormTextField
          form={dialog.form}
          name="reference"
          label={t('payouts.reference')}
          autoCorrect={false}
        />
      </ActionDialog>
    </>
  );
}
