/**
 * The simulation's own account of what the users captured, kept apart from the phone's storage. An
 * entry is one check-in, check-out, audit, draft, missed visit or follow-up change. `confirmed` is
 * its last version that the app reported as saved. `possible` adds the later versions that were
 * never reported either way, because the app was killed first.
 */
export const createLedger = () => {
    const entries = new Map();
    const ownersById = new Map();
    const unexpectedErrors = [];

    /** Runs `save()`, which stores `version` of an entry and resolves with false if it did not. */
    const trackCapture = ({ type, id, userId, version }, save) => {
        const key = `${type}/${id}`;
        const entry = entries.get(key) ?? { type, id, userId, confirmed: null, possible: [] };
        entries.set(key, entry);
        ownersById.set(id, userId);
        entry.possible.push(version);

        const handleResult = isSaved => {
            if (isSaved === false) {
                entry.possible = entry.possible.filter(candidate => candidate !== version);
            } else {
                entry.confirmed = version;
                entry.possible = entry.possible.slice(entry.possible.indexOf(version));
            }
        };
        const handleError = error => {
            if (!["storage", "cancelled"].includes(error.code)) {
                unexpectedErrors.push(error);
            }
            handleResult(false);
        };
        return save().then(handleResult, handleError);
    };

    return {
        trackCapture,
        unexpectedErrors,
        getOwnerId: id => ownersById.get(id),
        listConfirmedEntries: userId =>
            [...entries.values()].filter(entry => entry.userId === userId && entry.confirmed),
    };
};
