// One sound at a time: the recitation, a clip or a recording.
let interruptHolder = null;

export function interruptAudio() {
  const handleInterruption = interruptHolder;
  interruptHolder = null;
  handleInterruption?.();
}

/** `onInterruption` must silence the caller. It runs when another sound starts. */
export function acquireAudioFocus(onInterruption) {
  if (interruptHolder !== onInterruption) interruptAudio();
  interruptHolder = onInterruption;
}
