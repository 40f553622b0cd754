import { haptics } from '../../src/services/haptics';
import { identifiers } from '../../src/services/identifiers';
import { locale } from '../../src/services/locale';
import { pickers } from '../../src/services/pickers';
import { splashScreen } from '../../src/services/splashScreen';
import { audio } from './audio';
import { liveCall } from './call';
import { checkout } from './checkout';
import { databases } from './databases';
import { files } from './files';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { push } from './push';
import { recorder } from './recorder';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

// The services from src/ use libraries that also work in a browser.
export const BROWSER_SERVICES = {
  audio,
  checkout,
  databases,
  files,
  haptics,
  identifiers,
  keepAwake,
  liveCall,
  locale,
  location,
  network,
  notifications,
  pickers,
  push,
  recorder,
  sharing,
  splashScreen,
  tokenStorage,
};
