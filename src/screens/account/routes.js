import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const ACCOUNT_ROUTES = [
  { name: 'Settings', getComponent: () => SettingsScreen, link: 'settings' },
  { name: 'Privacy', getComponent: () => PrivacyScreen, link: 'settings/privacy' },
  { name: 'Credits', getComponent: () => CreditsScreen, link: 'settings/credits' },
  { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen, requiresAccount: true },
];
