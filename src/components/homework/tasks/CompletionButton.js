import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCompletionWriter } from '../../../api/homework';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../kit';

export function CompletionButton({ assignment, variant = 'outline' }) {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const queueCompletion = useCompletionWriter(assignment);

  function completeAssignment() {
    queueCompletion(true);
    haptics.signalSuccess();
    navigation.goBack();
  }

  return assignment.completedAt ? (
    <Button variant="text" label={t('task.reopen')} onPress={() => queueCompletion(false)} />
  ) : (
    <Button
      variant={variant}
      icon="checkmark"
      label={t('task.complete')}
      onPress={completeAssignment}
    />
  );
}
