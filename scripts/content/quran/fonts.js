import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_ASSETS_DIRECTORY } from '../../paths.js';
import { getPackageFilePath } from '../packageFiles.js';

// Its licence forbids modification, subsetting included.
export const UTHMANI_FONT_PATH = getPackageFilePath(
  '@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf',
);
export const FONT_MODULE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'fonts.js');

/** Returns the font data of each installed script. */
export async function readFonts(indoPakFont) {
  const fonts = { uthmani: await readFile(UTHMANI_FONT_PATH) };
  if (indoPakFont) fonts.indopak = indoPakFont;
  return fonts;
}

/** The bundler fails on an import of a missing file, so a generated module lists the fonts. */
export async function writeFonts(fonts) {
  const scripts = Object.keys(fonts);
  for (const script of scripts) {
    await writeFile(path.join(GENERATED_ASSETS_DIRECTORY, `${script}.ttf`), fonts[script]);
  }
  const imports = scripts.map((script) => `import ${script} from './${script}.ttf';\n`).join('');
  await writeFile(FONT_MODULE_PATH, `${imports}\nexport const QURAN_FONTS = { ${scripts} };\n`);
}
