import { useTranslation } from 'react-i18next';
import { useDeviceLocationMutation } from '../../hooks/prayer/useDeviceLocationMutation';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/errorMessages';
import { Button, Notice } from '../kit';

export function DeviceLocationButton({ onLocate }) {
  const { t } = useTranslation('prayer');
  const services = useServices();
  const mutation = useDeviceLocationMutation();
  const isDenied = mutation.data === null;

  function handleSuccess(location) {
    if (!location) return;
    services.haptics.signalSuccess();
    onLocate(location);
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="navigate"
        label={t('location.useDevice')}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      />
      {isDenied && (
        <Notice
          tone="warning"
          message={t('location.denied')}
          actionLabel={t('openSettings')}
          onAction={() => services.location.openSettings().catch(showErrorToast)}
        />
      )}
      {mutation.isError && <Notice tone="warning" message={t('location.unavailable')} />}
    </>
  );
}
