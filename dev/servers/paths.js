// Shared by the dev server and the dev panel.
export const API_PATH = "/api";
export const MAILS_PATH = "/simulator/mails";
export const CLOCK_PATH = "/simulator/clock";
export const AIRPLANE_MODE_COOKIE = "airplaneMode";
