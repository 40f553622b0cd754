import { existsSync, mkdirSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { getLibraryDirectory } from '@rehal/server/services/audio/libraryPaths.js';
import { STARTER_AUDIO_DIRECTORY } from '../../scripts/content/targets/starterAudio.js';

/** Links files, not directories, so that a later import writes into the data directory. */
function linkFiles(sourceDirectory, outputDirectory) {
  mkdirSync(outputDirectory, { recursive: true });
  for (const entry of readdirSync(sourceDirectory, { withFileTypes: true })) {
    const sourcePath = path.join(sourceDirectory, entry.name);
    const outputPath = path.join(outputDirectory, entry.name);
    if (entry.isDirectory()) {
      linkFiles(sourcePath, outputPath);
    } else if (!existsSync(outputPath)) {
      // Moving the repository leaves dangling links.
      rmSync(outputPath, { force: true });
      symlinkSync(sourcePath, outputPath);
    }
  }
}

export async function seedAudio({ settings }) {
  linkFiles(STARTER_AUDIO_DIRECTORY, getLibraryDirectory(settings.dataDirectory));
}
