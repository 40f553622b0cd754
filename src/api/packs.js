import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import {
  getPackPath,
  setInstalledPack,
  setPackDownload,
  useInstalledPacksStore,
  usePackDownloadsStore,
} from '../store/packs';
import { ApiError } from './ApiError';

async function listPacks(api) {
  return (await api.get('/packs')).packs;
}

export function usePackCatalogQuery() {
  const { api } = useServices();
  return useQuery({ queryKey: ['packs'], queryFn: () => listPacks(api) });
}

async function downloadPack({ api, files }, packId, controller) {
  const pack = (await listPacks(api)).find(({ id }) => id === packId);
  if (!pack)
    throw new ApiError({ code: 'pack_not_installed', message: `the catalog lacks ${packId}` });
  await files.downloadFile(`${api.serverUrl}/api/packs/${packId}`, getPackPath(packId), {
    sha256: pack.sha256,
    signal: controller.signal,
    onProgress({ bytesWritten }) {
      if (controller.signal.aborted) return;
      setPackDownload(packId, { fraction: bytesWritten / pack.sizeBytes, controller });
    },
  });
  return pack;
}

/** Does nothing when the pack is installed or downloading. A failure is stored, not thrown. */
export async function installPack(services, packId) {
  const isDownloading = usePackDownloadsStore.getState()[packId]?.controller;
  if (isDownloading || useInstalledPacksStore.getState()[packId]) return;
  const controller = new AbortController();
  setPackDownload(packId, { fraction: 0, controller });
  try {
    setInstalledPack(packId, await downloadPack(services, packId, controller));
    setPackDownload(packId, null);
  } catch (error) {
    if (!controller.signal.aborted) setPackDownload(packId, { error });
  }
}

// On Android a cancelled download may never settle, so the state does not wait for it.
export function cancelPackDownload(packId) {
  usePackDownloadsStore.getState()[packId]?.controller?.abort();
  setPackDownload(packId, null);
}
