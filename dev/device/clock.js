import { getSettings } from "./settings.js";

export const clock = {
    getNow: () => new Date(Date.now() + getSettings().clockOffsetMs),
};
