import { isSupervisor } from "../../rules/accounts.js";
import { isPhotoKeyOfRecord, parsePhotoKey } from "../../rules/photos.js";
import { getStatement } from "../database/connection.js";
import { ApiError, createFieldError } from "../errors.js";

const RECORD_TABLES = { attendance: "attendance_days", audit: "audits", visit: "missed_visits" };

/** Returns the pk of the user whose record `key` names, or undefined until that record arrives. */
const findRecordOwnerPk = (database, key) => {
    const { type, recordId } = parsePhotoKey(key);
    const sql = `SELECT user_pk AS userPk FROM ${RECORD_TABLES[type]} WHERE id = ?`;
    return getStatement(database, sql).get(recordId)?.userPk;
};

/** A photo that was uploaded ahead of a record of another user counts as not stored. */
const findPhoto = (database, key) =>
    getStatement(
        database,
        `SELECT user_pk AS userPk, content_hash AS contentHash FROM photos
         WHERE key = @key AND user_pk = coalesce(@ownerPk, user_pk)`,
    ).get({ key, ownerPk: findRecordOwnerPk(database, key) });

/** Throws unless `user` may store this content under `key`. Returns whether it is stored already. */
export const checkPhotoUpload = (database, { key, contentHash }, user) => {
    const ownerPk = findRecordOwnerPk(database, key) ?? user.pk;
    if (parsePhotoKey(key).orgId !== user.orgId || ownerPk !== user.pk) {
        throw createFieldError("key", "This photo does not belong to one of your records.");
    }
    const stored = findPhoto(database, key);
    if (stored && (stored.userPk !== user.pk || !stored.contentHash.equals(contentHash))) {
        throw new ApiError("conflict", "A different photo is already stored under this key.");
    }
    return { isStored: Boolean(stored) };
};

export const storePhoto = (database, { key, contentHash }, { user, receivedAt }) => {
    if (checkPhotoUpload(database, { key, contentHash }, user).isStored) {
        return { created: false };
    }
    getStatement(
        database,
        "REPLACE INTO photos (key, user_pk, content_hash, received_at) VALUES (?, ?, ?, ?)",
    ).run(key, user.pk, contentHash, receivedAt.toISOString());
    getStatement(
        database,
        "DELETE FROM pending_photos WHERE user_pk = ? AND record_id = ? AND key = ?",
    ).run(user.pk, parsePhotoKey(key).recordId, key);
    return { created: true };
};

/** Validates a `key` that a record of `user` references in `field`, and tracks it until it arrives. */
export const registerPhotoReference = (database, user, { type, recordId, key, field }) => {
    if (!isPhotoKeyOfRecord(key, { orgId: user.orgId, type, recordId })) {
        throw createFieldError(field, "This photo belongs to another record.");
    }
    const selectPhoto = "SELECT 1 FROM photos WHERE key = ? AND user_pk = ?";
    if (!getStatement(database, selectPhoto).get(key, user.pk)) {
        getStatement(
            database,
            "INSERT OR IGNORE INTO pending_photos (user_pk, record_id, key) VALUES (?, ?, ?)",
        ).run(user.pk, recordId, key);
    }
};

/** Returns SQL for the JSON array of the keys that the record aliased `alias` still waits for. */
export const selectPendingPhotoKeys = alias =>
    `(SELECT json_group_array(key) FROM pending_photos
      WHERE user_pk = ${alias}.user_pk AND record_id = ${alias}.id)`;

export const findVisiblePhoto = (database, caller, key) => {
    if (parsePhotoKey(key)?.orgId !== caller.orgId) {
        return undefined;
    }
    const photo = findPhoto(database, key);
    return isSupervisor(caller) || photo?.userPk === caller.pk ? photo : undefined;
};
