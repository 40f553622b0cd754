import { useTranslation } from 'react-i18next';
import { useDeletionPreviewQuery } from '../../api/me';
import { DeletionPreview } from '../../components/account/DeletionPreview';
import { Button, Header, QueryView, Screen } from '../../components/kit';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const previewQuery = useDeletionPreviewQuery();
  const { requestDeletion, isDeleting } = useDeleteAccount(previewQuery);
  const footer = previewQuery.data && (
    <Button
      variant="danger"
      label={t('deletion.action')}
      isDisabled={previewQuery.data.hasLessonInProgress}
      isLoading={isDeleting}
      onPress={requestDeletion}
    />
  );
  return (
    <Screen
      header={<Header title={t('rows.deletion.title')} />}
      footer={footer}
      onRefresh={previewQuery.refetch}
    >
      <QueryView query={previewQuery}>
        {(preview) => <DeletionPreview preview={preview} />}
      </QueryView>
    </Screen>
  );
}
