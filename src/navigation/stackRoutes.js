import { ACCOUNT_ROUTES } from '../screens/account/routes';
import { ADMIN_ROUTES } from '../screens/admin/routes';
import { CALL_ROUTES } from '../screens/call/routes';
import { HIFZ_ROUTES } from '../screens/hifz/routes';
import { HOMEWORK_ROUTES } from '../screens/homework/routes';
import { LESSON_ROUTES } from '../screens/lessons/routes';
import { LISTEN_ROUTES } from '../screens/listen/routes';
import { MESSAGE_ROUTES } from '../screens/messages/routes';
import { PRAYER_ROUTES } from '../screens/prayer/routes';
import { READER_ROUTES } from '../screens/reader/routes';
import { REPORT_ROUTES } from '../screens/reports/routes';
import { SHELF_ROUTES } from '../screens/shelf/routes';
import { SIGN_IN_ROUTES } from '../screens/signIn/routes';
import { TAJWEED_ROUTES } from '../screens/tajweed/routes';
import { TEACHING_ROUTES } from '../screens/teaching/routes';
import { TUTOR_ROUTES } from '../screens/tutors/routes';

/**
 * A route is `{ name, getComponent, requiresAccount, link, options }`. `link` is its React
 * Navigation linking configuration under the rehal:// scheme. With Metro's inline requires,
 * `getComponent` evaluates a screen's module when that screen first opens.
 */
export const STACK_ROUTES = [
  ...READER_ROUTES,
  ...LISTEN_ROUTES,
  ...PRAYER_ROUTES,
  ...SHELF_ROUTES,
  ...TUTOR_ROUTES,
  ...LESSON_ROUTES,
  ...MESSAGE_ROUTES,
  ...CALL_ROUTES,
  ...REPORT_ROUTES,
  ...TEACHING_ROUTES,
  ...TAJWEED_ROUTES,
  ...HOMEWORK_ROUTES,
  ...HIFZ_ROUTES,
  ...ACCOUNT_ROUTES,
  ...ADMIN_ROUTES,
  ...SIGN_IN_ROUTES,
];
