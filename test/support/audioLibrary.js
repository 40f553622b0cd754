import { writeLibraryFile } from '../../scripts/audio/reciters.js';
import {
  getLibraryDirectory,
  getReciterProfilePath,
  getRecordingPath,
  getTimingsPath,
} from '../../server/services/audio/libraryPaths.js';

/** Adds one surah by one reciter to the library of a running test server. */
export async function addRecitation(
  { context },
  { reciterId, name = reciterId, surah, recording = '0123456789', timings = [[1, 1, 0, 500]] },
) {
  const libraryDirectory = getLibraryDirectory(context.settings.dataDirectory);
  const contentsByPath = {
    [getReciterProfilePath(reciterId)]: JSON.stringify({ name }),
    [getRecordingPath({ reciterId, surah })]: recording,
    [getTimingsPath({ reciterId, surah })]: timings && JSON.stringify(timings),
  };
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    if (contents) await writeLibraryFile(libraryDirectory, relativePath, contents);
  }
}
