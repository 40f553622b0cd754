import {
  MAX_PROBLEM_DETAILS_LENGTH,
  resolutionSchema,
  suspensionSchema,
  verificationSchema,
} from '@rehal/domain/schemas/trust';
import { useTranslation } from 'react-i18next';
import { useActionDialog } from '../../hooks/admin/useActionDialog';
import { Button, FormTextField } from '../kit';
import { ActionDialog } from './ActionDialog';

const DECISIONS = {
  approve: { schema: verificationSchema, body: { isApproved: true }, variant: 'primary' },
  reject: { schema: verificationSchema, body: { isApproved: false }, variant: 'dangerText' },
  suspend: { schema: suspensionSchema, body: { isSuspended: true }, variant: 'dangerText' },
  reinstate: { schema: suspensionSchema, body: { isSuspended: false }, variant: 'outline' },
  refund: { schema: resolutionSchema, body: { shouldRefund: true }, variant: 'primary' },
  settle: { schema: resolutionSchema, body: { shouldRefund: false }, variant: 'outline' },
};

/**
 * Confirms the decision `name`, a key of DECISIONS, and sends it with an optional note through
 * `mutation`. `textValues` are interpolated into its texts, and `fields` are sent with it.
 */
export function DecisionButton({ name, mutation, textValues, fields }) {
  const { t } = useTranslation('admin');
  const { schema, body, variant } = DECISIONS[name];
  const getText = (key) => t(`decisions.${name}.${key}`, textValues);
  const dialog = useActionDialog({
    schema,
    mutation,
    initialValues: { ...body, ...fields, note: '' },
    successMessage: getText('done'),
  });
  return (
    <>
      <Button variant={variant} label={getText('action')} onPress={dialog.openDialog} />
      <ActionDialog
        dialog={dialog}
        title={getText('action')}
        message={getText('message')}
        confirmLabel={t('decisions.confirm')}
        isDestructive={variant === 'dangerText'}
      >
        <FormTextField
          multiline
          form={dialog.form}
          name="note"
          label={t('decisions.note', textValues)}
          lengthLimit={MAX_PROBLEM_DETAILS_LENGTH}
        />
      </ActionDialog>
    </>
  );
}
