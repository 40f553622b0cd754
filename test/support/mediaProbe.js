// Observes the preview's audio elements, which are not in the document.

/** With `isClockFrozen`, audio starts but advances only through `setAudioPosition`. */
export function installMediaProbe(page, { isClockFrozen = false } = {}) {
  return page.evaluate((freezesClock) => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.mediaProbe = { element: null, starts: [] };
    HTMLMediaElement.prototype.play = function recordStart() {
      if (freezesClock) this.playbackRate = 0;
      globalThis.mediaProbe.element = this;
      globalThis.mediaProbe.starts.push({
        url: this.src,
        positionMs: Math.round(this.currentTime * 1000),
      });
      return play.call(this);
    };
  }, isClockFrozen);
}

/** Returns `{ url, positionMs }` for each time that audio was started, in order. */
export function listAudioStarts(page) {
  return page.evaluate(() => globalThis.mediaProbe.starts);
}

export function isAudioPlaying(page) {
  return page.evaluate(() => globalThis.mediaProbe.element?.paused === false);
}

export function setAudioPosition(page, positionMs) {
  return page.evaluate((seconds) => {
    globalThis.mediaProbe.element.currentTime = seconds;
  }, positionMs / 1000);
}
