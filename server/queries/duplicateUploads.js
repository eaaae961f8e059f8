import { ApiError } from "../errors.js";

// UTF-8 cannot hold an unpaired surrogate, so free text is stored after toWellFormed().
const serializeBody = body =>
    JSON.stringify(body, (_key, value) =>
        typeof value === "string" ? value.toWellFormed() : value,
    );

/**
 * Throws a conflict unless `body` repeats what `user` stored as `storedItem`. Parsing `storedItem`
 * with the body's `schema` drops the fields that the server added.
 */
export const assertSameUpload = ({ schema, body, storedItem, user, recordName }) => {
    const isSame =
        storedItem?.userId === user.id &&
        serializeBody(schema.parse(storedItem)) === serializeBody(body);
    if (!isSame) {
        throw new ApiError(
            "conflict",
            `A different version of this ${recordName} is already stored, and cannot be changed.`,
        );
    }
};
