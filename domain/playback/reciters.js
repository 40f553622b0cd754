/**
 * Joins the server's reciters with the phone's downloads, which stay playable after the server has
 * dropped them. Each result has `surahs`, an object of `{ sizeBytes, isDownloaded }` by number.
 */
export function listReciters(catalogReciters, downloads) {
  const recitersById = new Map();
  function addSurah({ id, name, nameArabic }, surah, entry) {
    if (!recitersById.has(id)) recitersById.set(id, { id, name, nameArabic, surahs: {} });
    recitersById.get(id).surahs[surah] = entry;
  }

  for (const reciter of catalogReciters) {
    for (const { surah, sizeBytes } of reciter.surahs) {
      addSurah(reciter, surah, { sizeBytes, isDownloaded: false });
    }
  }
  for (const { reciter, surah, sizeBytes } of downloads) {
    addSurah(reciter, surah, { sizeBytes, isDownloaded: true });
  }
  return [...recitersById.values()];
}

/** A server without the preferred reciter gives its first one, and a server with none gives null. */
export function chooseReciter(reciters, preferredId) {
  return reciters.find(({ id }) => id === preferredId) ?? reciters[0] ?? null;
}

export function findDownloadedReciter(reciters, surah) {
  return reciters.find(({ surahs }) => surahs[surah]?.isDownloaded) ?? null;
}

/** Among those who have `surah`: the preferred reciter, then a downloaded one, then the first. */
export function findReciterOfSurah(reciters, surah, preferredId) {
  const candidates = reciters.filter(({ surahs }) => surah in surahs);
  return (
    candidates.find(({ id }) => id === preferredId) ??
    findDownloadedReciter(candidates, surah) ??
    candidates[0] ??
    null
  );
}

/**
 * Returns `{ reciter, surah, sizeBytes, isDownloaded }` for each of `surahs` that any reciter has,
 * by the reciter that `findReciterOfSurah` gives.
 */
export function listRecitations(reciters, surahs, preferredId) {
  return surahs.flatMap((surah) => {
    const reciter = findReciterOfSurah(reciters, surah, preferredId);
    return reciter ? [{ reciter, surah, ...reciter.surahs[surah] }] : [];
  });
}
