import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getReciterProfilePath, getTimingsPath } from '../../server/services/audio/libraryPaths.js';
import { listSources } from '../content/sources.js';
import { convertSurahTimings } from './timings.js';

const PROFILES = {
  mishary_alafasi: { name: 'Mishary Alafasy', nameArabic: 'مشاري العفاسي' },
  maher_al_meaqli: { name: 'Maher Al-Muaiqly', nameArabic: 'ماهر المعيقلي' },
  mohammed_siddiq_al_minshawi: {
    name: 'Muhammad Siddiq Al-Minshawi',
    nameArabic: 'محمد صديق المنشاوي',
  },
  saad_al_ghamdi: { name: 'Saad Al-Ghamdi', nameArabic: 'سعد الغامدي' },
};

export const RECITERS = listSources('word_timings').map((timingsSource) => ({
  id: timingsSource.reciterId,
  profile: PROFILES[timingsSource.reciterId],
  audioUrlPattern: timingsSource.audioUrlPattern,
  timingsSource,
}));

/** Writes through a temporary name, because a running server may read the file at any time. */
export async function writeLibraryFile(libraryDirectory, relativePath, contents) {
  const filePath = path.join(libraryDirectory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(`${filePath}.tmp`, contents);
  await rename(`${filePath}.tmp`, filePath);
}

/** Writes the profile and the timings of `surahs`. Returns false when the timings are unavailable. */
export async function installReciter(reciter, { libraryDirectory, surahs, readSource }) {
  const contents = await readSource(reciter.timingsSource);
  if (!contents) return false;
  const sourceTimings = JSON.parse(contents);
  const writeJson = (relativePath, value) =>
    writeLibraryFile(libraryDirectory, relativePath, JSON.stringify(value));

  await writeJson(getReciterProfilePath(reciter.id), reciter.profile);
  for (const surah of surahs) {
    const timings = convertSurahTimings(sourceTimings, surah);
    await writeJson(getTimingsPath({ reciterId: reciter.id, surah }), timings);
  }
  return true;
}
