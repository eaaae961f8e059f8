import { createStore } from "zustand";

/** What the app has passed to other apps since launch. */
export const activityStore = createStore(() => ({ openedUrls: [], shares: [] }));

export const recordOpenedUrl = url =>
    activityStore.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));

/** `share` is `{text}` or `{fileName, mimeType, objectUrl}`. */
export const recordShare = share =>
    activityStore.setState(({ shares }) => ({ shares: [...shares, share] }));
