// The recorder service on MediaRecorder. Chromium records WebM, where a phone records M4A.

const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });

function closeMicrophone(stream) {
  for (const track of stream.getTracks()) track.stop();
}

async function startCapture() {
  const stream = await openMicrophone();
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const mediaRecorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
  const startMs = performance.now();
  mediaRecorder.start();

  return {
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      const peak = Math.max(...samples.map(Math.abs));
      return {
        durationMs: Math.round(performance.now() - startMs),
        levelDb: 20 * Math.log10(peak),
      };
    },

    async finishCapture() {
      const { data } = await new Promise((resolve) => {
        mediaRecorder.ondataavailable = resolve;
        mediaRecorder.stop();
      });
      closeMicrophone(stream);
      await audioContext.close();
      return URL.createObjectURL(data);
    },
  };
}

export const recorder = {
  startCapture,

  async requestPermission() {
    const stream = await openMicrophone().catch(() => null);
    if (stream) closeMicrophone(stream);
    return stream !== null;
  },

  openSettings: async () =>
    window.alert('Allow the microphone in the site settings of this browser.'),
  deleteRecording: (uri) => URL.revokeObjectURL(uri),
};
