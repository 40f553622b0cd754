import { parseArgs } from 'node:util';
import { normalizeDigits } from '@rehal/domain/textInput';
import { SURAH_COUNT, SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import { RECITERS } from './reciters.js';

const RECITER_IDS = RECITERS.map(({ id }) => id).join(',');
const SURAH_RANGE_PATTERN = /^(\d+)(?:\s*-\s*(\d+))?$/;
const OPTIONS = {
  reciters: { type: 'string', default: RECITER_IDS },
  surahs: { type: 'string', default: `1-${SURAH_COUNT}` },
  'skip-words': { type: 'boolean', default: false },
};

function splitList(text) {
  return text.split(',').map((item) => item.trim());
}

function findReciter(id) {
  const reciter = RECITERS.find((candidate) => candidate.id === id.toLowerCase());
  if (!reciter) throw new Error(`--reciters must be from ${RECITER_IDS}; received ${id}`);
  return reciter;
}

function parseSurahRange(text) {
  const [, firstText, lastText = firstText] = SURAH_RANGE_PATTERN.exec(normalizeDigits(text)) ?? [];
  const [first, last] = [firstText, lastText].map(Number);
  if (first >= 1 && first <= last && last <= SURAH_COUNT)
    return SURAH_NUMBERS.slice(first - 1, last);
  throw new Error(`--surahs must be numbers or ranges from 1 to ${SURAH_COUNT}; received ${text}`);
}

/** Throws an Error that names the invalid option. */
export function parseImportOptions(args, environment) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const dataDirectory = environment.DATA_DIRECTORY?.trim();
  if (!dataDirectory) throw new Error("DATA_DIRECTORY must name the server's data directory");
  return {
    dataDirectory,
    reciters: splitList(values.reciters).map(findReciter),
    surahs: [...new Set(splitList(values.surahs).flatMap(parseSurahRange))],
    includesWords: !values['skip-words'],
  };
}
