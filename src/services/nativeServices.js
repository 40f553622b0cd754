import { audio } from './audio';
import { liveCall } from './call';
import { checkout } from './checkout';
import { databases } from './databases';
import { files } from './files';
import { haptics } from './haptics';
import { identifiers } from './identifiers';
import { keepAwake } from './keepAwake';
import { locale } from './locale';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { push } from './push';
import { recorder } from './recorder';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { tokenStorage } from './tokenStorage';

export const NATIVE_SERVICES = {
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
