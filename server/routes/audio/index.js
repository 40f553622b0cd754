import { createAudioRouter } from './audio.js';

export const AUDIO_ROUTER_FACTORIES = [createAudioRouter];
