const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const PHOTO_KEY_PATTERN = new RegExp(
    `^org/(${UUID})/(attendance|audit|visit)/(${UUID})/(${UUID})\\.jpg$`,
);

/** `type` is "attendance", "audit" or "visit" (a missed visit). */
export const buildPhotoKey = ({ orgId, type, recordId, photoId }) =>
    `org/${orgId}/${type}/${recordId}/${photoId}.jpg`;

/** Returns the parts of `key`, or null when it does not match the pattern exactly. */
export const parsePhotoKey = key => {
    const match = PHOTO_KEY_PATTERN.exec(key);
    return match && { orgId: match[1], type: match[2], recordId: match[3], photoId: match[4] };
};

export const isPhotoKeyOfRecord = (key, { orgId, type, recordId }) => {
    const parts = parsePhotoKey(key);
    return parts?.orgId === orgId && parts.type === type && parts.recordId === recordId;
};

export const getPhotoFileName = key => key.slice(key.lastIndexOf("/") + 1);
