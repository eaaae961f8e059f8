// A full key is shelftrail/v<format version>/<server>/<user id>/<name>.
export const STORAGE_FORMAT_VERSION = 1;
export const RECORD_PREFIX = "record/";

const VERSION_PATTERN = /^shelftrail\/v(\d+)\//;
const RECORD_KEY_PATTERN = new RegExp(`^shelftrail/v\\d+/[^/]+/[^/]+/${RECORD_PREFIX}`);
const FORMAT_PREFIX = `shelftrail/v${STORAGE_FORMAT_VERSION}/`;

export const LAST_ACCOUNT_KEY = `${FORMAT_PREFIX}lastAccount`;

export const getScopePrefix = ({ serverUrl, userId }) =>
    `${FORMAT_PREFIX}${encodeURIComponent(serverUrl)}/${encodeURIComponent(userId)}/`;

export const isNewerFormatKey = fullKey =>
    Number(VERSION_PATTERN.exec(fullKey)?.[1]) > STORAGE_FORMAT_VERSION;

/** Returns true when `fullKey` holds a record of any user on any server. */
export const isRecordKey = fullKey => RECORD_KEY_PATTERN.test(fullKey);
