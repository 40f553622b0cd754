import { getClipSpan, listClipParts } from '@rehal/domain/playback/clips';
import { createTimeline } from '@rehal/domain/playback/timeline';
import { parseVerseKey, parseWordKey } from '@rehal/domain/verseKeys';
import { getWordClipUrl } from '../api/audio';
import { acquireAudioFocus } from '../store/listen/audioFocus';
import { showErrorToast } from '../utils/errorMessages';
import { classifyPlayerError } from './audioErrors';
import { hasWordClips, openAnyRecitation } from './recitations';
import { createSpanPlayer } from './spanPlayer';

/** A source whose header gives no duration plays until the player reports its finish. */
function getWholeSpan(durationMs) {
  return { startMs: 0, endMs: durationMs || Infinity };
}

export function createClipPlayer(context) {
  const spanPlayer = createSpanPlayer(context.audio);
  let activeClip = null;

  function stopActiveClip() {
    activeClip?.controller.abort();
    activeClip = null;
    spanPlayer.stopSpan();
  }

  async function runClip(owner, playAudio) {
    stopActiveClip();
    acquireAudioFocus(stopActiveClip);
    const controller = new AbortController();
    activeClip = { owner, controller };
    try {
      return await playAudio(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) showErrorToast(error);
      return false;
    }
  }

  async function playSpan(source, getSpan, signal) {
    try {
      return await spanPlayer.playSpan(source, getSpan, signal);
    } catch (error) {
      throw await classifyPlayerError(context, error, source.uri);
    }
  }

  async function playRecitation(first, last, signal) {
    for (const part of listClipParts(first, last)) {
      const recitation = await openAnyRecitation(context, part.surah);
      const getSpan = (durationMs) => getClipSpan(createTimeline(recitation, durationMs), part);
      if (!(await playSpan({ uri: recitation.uri }, getSpan, signal))) return false;
    }
    return true;
  }

  async function playWord(wordKey, signal) {
    const word = parseWordKey(wordKey);
    const playFromRecitation = () => playRecitation(word, word, signal);
    if (!(await hasWordClips(context, word.surah))) return playFromRecitation();
    // A few words have no clip of their own.
    const source = { uri: getWordClipUrl(context.api, wordKey) };
    return playSpan(source, getWholeSpan, signal).catch(playFromRecitation);
  }

  /** Every set of controls shares the one player, but its `stopClip` stops only its own clip. */
  function createControls() {
    const owner = Symbol('clip owner');
    const playBetween = (first, last) =>
      runClip(owner, (signal) => playRecitation(first, last, signal));
    return {
      playWord: (wordKey) => runClip(owner, (signal) => playWord(wordKey, signal)),
      playWords: (firstWordKey, lastWordKey) =>
        playBetween(parseWordKey(firstWordKey), parseWordKey(lastWordKey)),
      playVerses: ({ firstVerseKey, lastVerseKey = firstVerseKey }) =>
        playBetween(parseVerseKey(firstVerseKey), parseVerseKey(lastVerseKey)),
      playSource: (source) => runClip(owner, (signal) => playSpan(source, getWholeSpan, signal)),
      stopClip() {
        if (activeClip?.owner === owner) stopActiveClip();
      },
    };
  }

  return { createControls };
}
