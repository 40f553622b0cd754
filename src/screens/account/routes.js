import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const ACCOUNT_ROUTES = [
  { name: 'Settings', component: SettingsScreen, link: 'settings' },
  { name: 'Privacy', component: PrivacyScreen, link: 'settings/privacy' },
  { name: 'Credits', component: CreditsScreen, link: 'settings/credits' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, requiresAccount: true },
];
