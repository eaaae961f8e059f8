import { MAX_IMPORT_BYTES } from "./limits.js";

export const IMPORT_TOO_LARGE_MESSAGE = `The file is larger than ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it into smaller files.`;

/** Labels by iconv-lite encoding name. */
export const IMPORT_ENCODINGS = {
    "utf-8": "Unicode (UTF-8)",
    "windows-1252": "Western European (Windows)",
    "utf-16": "Excel's Unicode Text (UTF-16)",
    "windows-1250": "Central European (Windows)",
    "windows-1251": "Cyrillic (Windows)",
    "windows-1253": "Greek (Windows)",
    "windows-1254": "Turkish (Windows)",
    "windows-1255": "Hebrew (Windows)",
    "windows-1256": "Arabic (Windows)",
    "windows-1257": "Baltic (Windows)",
    "windows-1258": "Vietnamese (Windows)",
    "windows-874": "Thai (Windows)",
    macintosh: "Western European (Mac)",
    gb18030: "Simplified Chinese",
    big5: "Traditional Chinese",
    shift_jis: "Japanese",
    "euc-kr": "Korean",
};

const combineWords = (prefixes, suffixes) =>
    prefixes.flatMap(prefix => suffixes.map(suffix => `${prefix} ${suffix}`));

const OUTLET_WORDS = ["outlet", "shop", "store", "retailer", "customer", "business", "place", ""];
const PRODUCT_WORDS = ["product", "item", "article", ""];
const DISTRIBUTOR_WORDS = ["distributor", "dealer", "wholesaler", "supplier"];
const PHONE_HEADERS = combineWords(
    ["owner", "owners", "contact", ""],
    combineWords(
        ["phone", "mobile", "mobile phone", "telephone", "tel", "cell"],
        ["", "no", "number"],
    ),
).concat("contact no", "contact number");
const CONTACT_HEADERS = ["contact name", "contact person", "contact"];
const ADDRESS_HEADERS = ["address", "street address", "full address", "address 1", "street"];

/** A bare "No." or "ID" is often a row counter, so only "code" is accepted without a noun. */
const listCodeHeaders = nouns =>
    combineWords(nouns.filter(Boolean), ["code", "id", "no", "number"]).concat("code");

/** The fields of each kind of file. `headers` lists accepted spellings, most specific first. */
export const IMPORT_KINDS = {
    outlets: {
        noun: "outlet",
        codeField: "code",
        fields: {
            code: { label: "Code", headers: listCodeHeaders(OUTLET_WORDS) },
            name: {
                label: "Name",
                required: true,
                headers: combineWords(OUTLET_WORDS, ["name", ""]),
            },
            ownerName: {
                label: "Owner name",
                headers: [
                    "owner name",
                    "owners name",
                    "owner",
                    "proprietor",
                    "shopkeeper",
                    ...CONTACT_HEADERS,
                ],
            },
            ownerPhone: { label: "Owner phone", headers: PHONE_HEADERS },
            address: {
                label: "Address",
                headers: [...combineWords(OUTLET_WORDS, ["address"]), ...ADDRESS_HEADERS],
            },
            lat: { label: "Latitude", headers: combineWords(["", "gps"], ["latitude", "lat"]) },
            lng: {
                label: "Longitude",
                headers: combineWords(["", "gps"], ["longitude", "lng", "long", "lon"]),
            },
            coordinates: {
                label: "Coordinates",
                headers: [
                    "coordinates",
                    "gps",
                    "gps coordinates",
                    "gps location",
                    "lat lng",
                    "lat long",
                    "lat lon",
                    "latitude longitude",
                ],
            },
            distributor: {
                label: "Distributor",
                headers: combineWords(DISTRIBUTOR_WORDS, ["code", "", "name"]),
            },
            rep: {
                label: "Rep e-mail",
                headers: combineWords(
                    ["rep", "sales rep", "assigned rep", "assigned to", "merchandiser"],
                    ["email", ""],
                ),
            },
            visitWeekdays: {
                label: "Visit days",
                headers: combineWords(["visit", ""], ["days", "day", "weekdays", "weekday"]),
            },
            id: { label: "Shelftrail ID", headers: ["shelftrail id"] },
        },
    },
    products: {
        noun: "product",
        codeField: "sku",
        fields: {
            sku: {
                label: "SKU",
                required: true,
                headers: [
                    "sku",
                    ...listCodeHeaders(["sku", ...PRODUCT_WORDS]),
                    "barcode",
                    "ean",
                    "upc",
                ],
            },
            name: {
                label: "Name",
                required: true,
                headers: [
                    ...combineWords(PRODUCT_WORDS, ["name", ""]),
                    "sku name",
                    ...combineWords(PRODUCT_WORDS, ["description"]),
                ],
            },
            ours: {
                label: "Ours",
                headers: ["ours", "is ours", "our product", "our brand", "own brand", "own"],
            },
        },
    },
    distributors: {
        noun: "distributor",
        codeField: "code",
        fields: {
            code: { label: "Code", required: true, headers: listCodeHeaders(DISTRIBUTOR_WORDS) },
            name: {
                label: "Name",
                required: true,
                headers: combineWords([...DISTRIBUTOR_WORDS, "company", ""], ["name", ""]),
            },
            contactName: { label: "Contact name", headers: CONTACT_HEADERS },
            phone: { label: "Phone", headers: PHONE_HEADERS },
            address: { label: "Address", headers: ADDRESS_HEADERS },
        },
    },
};
