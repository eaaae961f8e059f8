import { getPhotoFileName } from "../../../rules/photos.js";
import { ignoreError } from "../concurrency.js";
import { parseRecord } from "./recordStore.js";
import { isNewerFormatKey, isRecordKey } from "./storageKeys.js";

/** Returns the names of the photo files that `record` still needs on the phone. */
const getRequiredFileNames = record => {
    if (!record) {
        return [];
    }
    const unsentKeys = record.photos
        .filter(photo => photo.state !== "uploaded")
        .map(photo => photo.key);
    return [...unsentKeys, ...(record.draft?.photoKeys ?? [])].map(getPhotoFileName);
};

// A file that cannot be deleted now is an orphan at the next launch.
const deleteFilesExcept = async (photos, fileNames, requiredFileNames) => {
    const requiredNameSet = new Set(requiredFileNames);
    for (const fileName of fileNames.filter(name => !requiredNameSet.has(name))) {
        await photos.deletePhoto(fileName).catch(ignoreError);
    }
};

/** Deletes the files that the stored change from `previous` to `next` has made unnecessary. */
export const deleteReleasedPhotos = (photos, { previous, next }) =>
    deleteFilesExcept(photos, getRequiredFileNames(previous), getRequiredFileNames(next));

/**
 * Deletes those of `fileNames` that no record of any user needs. List `fileNames` at launch, before
 * a screen can open the camera, so that a photo awaiting its record is never among them. Nothing is
 * deleted unless every record could be read.
 */
export const deleteOrphanedPhotos = async ({ storage, photos }, fileNames) => {
    if (fileNames.length === 0) {
        return;
    }
    const allKeys = await storage.getAllKeys();
    const recordKeys = allKeys.filter(isRecordKey);
    const texts = await storage.getMany(recordKeys);
    const records = recordKeys.map(key => parseRecord(texts[key]));
    if (!allKeys.some(isNewerFormatKey) && records.every(Boolean)) {
        await deleteFilesExcept(photos, fileNames, records.flatMap(getRequiredFileNames));
    }
};
