import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Column, Dialog } from '../kit';

export function PaymentsUnavailableDialog({ isOpen, onClose }) {
  const { t } = useTranslation('tutors');
  const navigation = useNavigation();

  function handleFindTrial() {
    onClose();
    navigation.push('TutorBrowse', { offersTrial: true });
  }

  return (
    <Dialog
      title={t('paymentsUnavailable.title')}
      message={t('paymentsUnavailable.message')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <Column gap="xs">
        <Button label={t('paymentsUnavailable.findTrial')} onPress={handleFindTrial} />
        <Button variant="text" label={t('common:close')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
