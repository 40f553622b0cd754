import path from 'node:path';
import {
  getRecordingPath,
  getWordClipPath,
  padNumber,
} from '../../server/services/audio/libraryPaths.js';
import { readUthmaniVerses } from '../content/quran/uthmaniText.js';
import { downloadFiles } from './downloadFiles.js';
import { hasVariableBitRate } from './mp3.js';
import { installReciter } from './reciters.js';

export const WORD_URL_PATTERN = 'https://audio.qurancdn.com/wbw/{SSS}_{VVV}_{WWW}.mp3';
const PROGRESS_STEP_PERCENT = 5;

function listRecordings({ id, audioUrlPattern }, surahs) {
  return surahs.map((surah) => ({
    url: audioUrlPattern.replace('{SSS}', padNumber(surah)),
    path: getRecordingPath({ reciterId: id, surah }),
  }));
}

function listWordClips(urlPattern, surahs) {
  const verses = readUthmaniVerses().filter(({ surah }) => surahs.includes(surah));
  return verses.flatMap(({ surah, verse, words }) =>
    words.map((_, index) => ({
      url: urlPattern
        .replace('{SSS}', padNumber(surah))
        .replace('{VVV}', padNumber(verse))
        .replace('{WWW}', padNumber(index + 1)),
      path: getWordClipPath({ surah, verse, position: index + 1 }),
    })),
  );
}

async function importGroup(name, files, { libraryDirectory, printLine }) {
  let printedPercent = 0;
  function printProgress(finishedCount) {
    const percent = Math.floor((finishedCount / files.length) * 100);
    if (percent < printedPercent + PROGRESS_STEP_PERCENT) return;
    printedPercent = percent;
    printLine(`  ${percent}% (${finishedCount} of ${files.length})`);
  }

  printLine(`${name}: ${files.length} files`);
  const report = await downloadFiles(files, { libraryDirectory, onProgress: printProgress });
  for (const url of report.missingUrls) printLine(`  Not found: ${url}`);
  for (const { url, reason } of report.failures) printLine(`  Failed: ${url} (${reason})`);
  printLine(`  ${report.downloadedCount} downloaded, ${report.presentCount} already present`);
  return report;
}

async function importReciter(reciter, options) {
  const { libraryDirectory, surahs, printLine } = options;
  if (!(await installReciter(reciter, options))) {
    printLine(`${reciter.profile.name}: skipped, because the timings are unavailable`);
    return false;
  }
  const files = listRecordings(reciter, surahs);
  const report = await importGroup(reciter.profile.name, files, options);
  for (const file of files) {
    const filePath = path.join(libraryDirectory, file.path);
    if (await hasVariableBitRate(filePath)) printLine(`  Variable bit rate: ${filePath}`);
  }
  return report.presentCount + report.downloadedCount === files.length;
}

async function importWordClips(options) {
  const files = listWordClips(options.wordUrlPattern, options.surahs);
  const { failures, missingUrls } = await importGroup('Word clips', files, options);
  // The source lacks a few clips, and the app plays those words from a recitation. When it lacks
  // them all, its address has changed.
  return failures.length === 0 && missingUrls.length < files.length;
}

/**
 * `options` is `{ libraryDirectory, reciters, surahs, wordUrlPattern, readSource, printLine }`. A
 * null `wordUrlPattern` skips the word clips. Returns whether the import is complete.
 */
export async function importLibrary(options) {
  const { reciters, wordUrlPattern } = options;
  const results = [];
  for (const reciter of reciters) results.push(await importReciter(reciter, options));
  if (wordUrlPattern) results.push(await importWordClips(options));
  return results.every(Boolean);
}
