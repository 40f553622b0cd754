import { useQueryClient } from '@tanstack/react-query';
import { createClipPlayer } from '../../audio/clipPlayer';
import { createDownloadQueue } from '../../audio/downloadQueue';
import { createPlayerControls } from '../../audio/playerControls';
import { useServices } from '../../services/ServicesContext';

const enginesByServices = new WeakMap();

function getAudioEngine(services, queryClient) {
  if (!enginesByServices.has(services)) {
    const context = { ...services, queryClient };
    enginesByServices.set(services, {
      playerControls: createPlayerControls(context),
      clipPlayer: createClipPlayer(context),
      downloadQueue: createDownloadQueue(context),
    });
  }
  return enginesByServices.get(services);
}

/** The app's one recitation player, clip player and download queue. They outlive every screen. */
export function useAudioEngine() {
  return getAudioEngine(useServices(), useQueryClient());
}
