import { purgeDeletedAccounts } from '../services/account/purge.js';
import { deleteExpiredSessions } from '../services/account/sessions.js';
import { deleteOldSignInCodes } from '../services/account/signInCodes.js';

export const ACCOUNT_JOBS = [deleteOldSignInCodes, deleteExpiredSessions, purgeDeletedAccounts];
