/** Records in one request, and in one page of a reply. */
export const MAX_PAGE_RECORD_COUNT = 1000;
/** The changes of one request. The server's limit for a whole JSON body is 256 KiB. */
export const MAX_BATCH_BYTE_COUNT = 240 * 1024;
/** Characters of a value's JSON. */
export const MAX_VALUE_LENGTH = 4096;
export const MAX_KEY_LENGTH = 200;
/** Tombstones count too. */
export const MAX_ACCOUNT_RECORD_COUNT = 100_000;
