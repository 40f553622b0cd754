import { serializeExportedRecord } from '@rehal/domain/sync/exportedRecords';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../store/confirmation';
import { getPersistedStates } from '../../store/persistence';
import { readStoredEntries, useRecordStore } from '../../store/records';
import { getAccountDirectory } from '../../store/session';
import { getErrorMessage, showErrorToast } from '../../utils/errorMessages';
import { useUser } from '../useSession';

const FILE_NAME = 'rehal-data.json';
const FORMAT_VERSION = 1;
const INDENT_WIDTH = 2;

async function readPhoneData() {
  // The first three describe the server and earlier sessions, not the user.
  const { audioCatalog, revocations, serverClock, ...states } = getPersistedStates();
  const entries = await readStoredEntries(useRecordStore.getState().scope);
  return { ...states, records: entries.map(serializeExportedRecord) };
}

/** A mutation that shares one JSON file with the user's data from the phone and the server. */
export function useDataExport() {
  const { t } = useTranslation('account');
  const { api, files, sharing } = useServices();
  const user = useUser();

  async function shareExport(server) {
    const exportedAt = new Date().toISOString();
    const data = {
      formatVersion: FORMAT_VERSION,
      exportedAt,
      phone: await readPhoneData(),
      server,
    };
    const path = `${getAccountDirectory(user)}/${FILE_NAME}`;
    await files.writeText(path, JSON.stringify(data, null, INDENT_WIDTH));
    await sharing.shareFile(path, 'application/json');
  }

  async function offerPhoneExport(error) {
    const isConfirmed = await requestConfirmation({
      title: getErrorMessage(error),
      message: t('export.partialMessage'),
      confirmLabel: t('export.partialConfirm'),
    });
    if (isConfirmed) await shareExport(null);
  }

  return useMutation({
    mutationFn: () =>
      user ? api.get('/me/export').then(shareExport, offerPhoneExport) : shareExport(null),
    onError: showErrorToast,
  });
}
