import { createRequiredText } from "../../rules/fields.js";

const SERVER_URL_PATTERN = /^https?:\/\/([a-z0-9._-]+|\[[0-9a-f:.]+\])(:\d{1,5})?(\/[^\s?#]*)?$/;

// Stored work is scoped by this string, so every spelling of one address must give the same result.
const normalizeServerUrl = text =>
    (text.includes("://") ? text : `https://${text}`)
        .replace(/^[^/]*\/\/[^/]*/, origin => origin.toLowerCase())
        .replace(/\/+$/, "");

export const serverUrlField = createRequiredText("Enter the server address.")
    .overwrite(normalizeServerUrl)
    .regex(SERVER_URL_PATTERN, "Enter an address like https://audits.example.com.");
