import { useEffect, useState } from "react";
import { getPhotoFileName } from "../../../rules/photos.js";
import { useDevice } from "../../Device/DeviceContext.js";
import { useApi, useIsOnline } from "../../stores/session.js";

// The second attempt covers an expired access token and a local file deleted after its upload.
const MAX_ATTEMPT_COUNT = 2;

/** Returns an Image source, or null when neither the phone nor the server has the photo. */
const findPhotoSource = async ({ photos, api, photoKey, uploaded, thumbnail }) => {
    const fileName = getPhotoFileName(photoKey);
    if (await photos.hasPhoto(fileName)) {
        return { uri: await photos.getPhotoUri(fileName) };
    }
    if (!uploaded) {
        return null;
    }
    const query = thumbnail ? { size: "thumb" } : {};
    return api.runAuthorized(`/media/${photoKey}`, query, photos.getRemoteSource);
};

/** `status` is "loading", "ready", "pending" (not uploaded yet) or "failed". */
export const usePhotoSource = ({ photoKey, uploaded, thumbnail }) => {
    const { photos } = useDevice();
    const api = useApi();
    const isOnline = useIsOnline();
    const [result, setResult] = useState({ status: "loading" });
    const [failureCount, setFailureCount] = useState(0);

    useEffect(() => {
        if (isOnline) {
            setFailureCount(0);
        }
    }, [isOnline]);

    useEffect(() => {
        if (failureCount >= MAX_ATTEMPT_COUNT) {
            setResult({ status: "failed" });
            return undefined;
        }
        let isCurrent = true;
        findPhotoSource({ photos, api, photoKey, uploaded, thumbnail }).then(
            source => isCurrent && setResult({ status: source ? "ready" : "pending", source }),
            () => isCurrent && setFailureCount(MAX_ATTEMPT_COUNT),
        );
        return () => {
            isCurrent = false;
        };
    }, [photos, api, photoKey, uploaded, thumbnail, failureCount]);

    const handleLoadError = async () => {
        setResult({ status: "loading" });
        await Promise.allSettled([api.verifySession()]);
        setFailureCount(count => count + 1);
    };

    return { ...result, handleLoadError };
};
