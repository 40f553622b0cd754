// Fills the server's audio library. See docs/audio.md.
import { getLibraryDirectory } from '../server/services/audio/libraryPaths.js';
import { importLibrary, WORD_URL_PATTERN } from './audio/importLibrary.js';
import { parseImportOptions } from './audio/importOptions.js';
import { createSourceReader } from './content/sources.js';

async function runImport() {
  const { dataDirectory, includesWords, ...selection } = parseImportOptions(
    process.argv.slice(2),
    process.env,
  );
  const isComplete = await importLibrary({
    ...selection,
    libraryDirectory: getLibraryDirectory(dataDirectory),
    wordUrlPattern: includesWords ? WORD_URL_PATTERN : null,
    readSource: createSourceReader().readSource,
    printLine: console.log,
  });
  if (!isComplete) throw new Error('The import is incomplete. Run it again to continue.');
  console.log('The import is complete');
}

await runImport().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
