import { create } from 'zustand';
import { createDeviceStore } from './persistence';

/** Maps a pack id to the catalog entry of its downloaded file. */
export const useInstalledPacksStore = createDeviceStore('packs', {});

/** Maps a pack id to `{ fraction, controller }` while it downloads, or `{ error }` if it failed. */
export const usePackDownloadsStore = create(() => ({}));

export function getPackPath(packId) {
  return `packs/${packId}.db`;
}

/** A null `pack` marks it as not installed. */
export function setInstalledPack(packId, pack) {
  useInstalledPacksStore.setState({ [packId]: pack });
}

export function setPackDownload(packId, download) {
  usePackDownloadsStore.setState({ [packId]: download });
}
