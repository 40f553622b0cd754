import './browserPatches';
import '../../src/i18n';
import { registerRootComponent } from 'expo';
import { DesktopPreview } from './DesktopPreview';
import { emulateFontScale } from './fontScale';
import { PhonePreview } from './PhonePreview';

const MIN_DESKTOP_WIDTH = 720;

// The large-text screenshots set this global.
if (globalThis.REHAL_FONT_SCALE) emulateFontScale(globalThis.REHAL_FONT_SCALE);

// The desktop page loads this same entry in a phone-sized frame.
registerRootComponent(window.innerWidth >= MIN_DESKTOP_WIDTH ? DesktopPreview : PhonePreview);
