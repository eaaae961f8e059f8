import { useRef, useState } from "react";
import { v4 as createUuid } from "uuid";
import { buildPhotoKey, getPhotoFileName } from "../../../rules/photos.js";
import { useDevice } from "../../Device/DeviceContext.js";
import { useUser } from "../../stores/session.js";

const DAMAGED_PHOTO_MESSAGE = "That photo came out damaged. Please take it again.";
const CAPTURE_FAILED_MESSAGE =
    "The photo could not be saved. Check that the phone has free space, then take it again.";

/** Captures from `viewfinderRef` and stores the file. `photoKey` is set once the file is whole. */
export const usePhotoCapture = ({ type, recordId }) => {
    const { photos } = useDevice();
    const { orgId } = useUser();
    const viewfinderRef = useRef(null);
    const [photoKey, setPhotoKey] = useState(null);
    const [errorMessage, setErrorMessage] = useState(null);

    const capturePhoto = async () => {
        const key = buildPhotoKey({ orgId, type, recordId, photoId: createUuid() });
        setErrorMessage(null);
        try {
            const temporaryUri = await viewfinderRef.current.capturePhoto();
            await photos.storePhoto(temporaryUri, getPhotoFileName(key));
            setPhotoKey(key);
        } catch (error) {
            setErrorMessage(
                error.code === "damaged" ? DAMAGED_PHOTO_MESSAGE : CAPTURE_FAILED_MESSAGE,
            );
        }
    };

    const discardPhoto = () => {
        if (photoKey) {
            setPhotoKey(null);
            // After a failed deletion, the cleanup at the next launch removes the file.
            photos.deletePhoto(getPhotoFileName(photoKey)).catch(() => {});
        }
    };

    return { viewfinderRef, photoKey, errorMessage, capturePhoto, discardPhoto };
};
