import { rateConnection } from '@rehal/domain/liveLessons/connectionQuality';
import { SECOND_MS } from '@rehal/domain/time';
import { pollStats } from './statsPolling';

const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;
const SAMPLE_WINDOW_SIZE = 4;
// Bitrates are in bits per second. Audio is never limited.
const VIDEO_ENCODINGS = {
  good: { active: true, maxBitrate: 700_000, scaleResolutionDownBy: 1 },
  fair: { active: true, maxBitrate: 200_000, scaleResolutionDownBy: 2 },
  poor: { active: false },
};

function readSample(reports) {
  const audio = reports.find(({ type, kind }) => type === 'remote-inbound-rtp' && kind === 'audio');
  const pairId = reports.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
  const pair = reports.find(({ id }) => id === pairId);
  return {
    lossFraction: audio?.fractionLost ?? 0,
    roundTripMs: (pair?.currentRoundTripTime ?? 0) * SECOND_MS,
  };
}

async function limitVideo(connection, quality) {
  const sender = connection.getSenders().find(({ track }) => track?.kind === 'video');
  if (!sender) return;
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) Object.assign(encoding, VIDEO_ENCODINGS[quality]);
  await sender.setParameters(parameters);
}

/** Lowers, then suspends, the outgoing video as the network worsens. Returns the stop function. */
export function startQualityControl(connection, onQuality) {
  let samples = [];
  let appliedQuality = null;
  return pollStats(connection, SAMPLE_INTERVAL_MS, (reports) => {
    if (connection.connectionState !== 'connected') return;
    samples = [...samples, readSample(reports)].slice(-SAMPLE_WINDOW_SIZE);
    const quality = rateConnection(samples);
    if (quality === appliedQuality) return;
    appliedQuality = quality;
    onQuality(quality);
    limitVideo(connection, quality).catch(() => {
      // The next sample retries.
      appliedQuality = null;
    });
  });
}
