import { del, get, set } from "idb-keyval";
import { openDatabase } from "./databases.js";

const SECRET_KEY = "secret";
const database = openDatabase("keychain");

export const keychain = {
    readSecret: async () => (await get(SECRET_KEY, database)) ?? null,
    writeSecret: secret => set(SECRET_KEY, secret, database),
    clearSecret: () => del(SECRET_KEY, database),
};
