import { isIP } from "node:net";
import path from "node:path";
import { z } from "zod";

const isHostName = text => z.hostname().safeParse(text).success;

const proxyAddressSchema = z.union([
    z.enum(["loopback", "linklocal", "uniquelocal"]),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
]);

const wholeNumberSchema = z.string().regex(/^\d+$/).transform(Number);

const pathSchema = z.string().transform(text => path.resolve(text));

const SETTING_DEFINITIONS = {
    port: {
        variable: "PORT",
        expected: "a port number from 0 to 65535",
        schema: wholeNumberSchema.pipe(z.number().max(65535)),
        defaultValue: 3000,
    },
    host: {
        variable: "HOST",
        expected: "an IP address or a host name",
        schema: z.string().refine(text => isIP(text) !== 0 || isHostName(text)),
        defaultValue: "127.0.0.1",
    },
    dataDirectory: {
        variable: "DATA_DIR",
        expected: "a directory path",
        schema: pathSchema,
        defaultValue: path.resolve("data"),
    },
    smtpUrl: {
        variable: "SMTP_URL",
        expected: "an smtp:// or smtps:// URL",
        schema: z.url({ protocol: /^smtps?$/, hostname: /./ }),
        defaultValue: null,
    },
    mailFrom: {
        variable: "MAIL_FROM",
        expected: 'an address such as "Shelftrail <field@example.com>"',
        schema: z.string().regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
        defaultValue: "Shelftrail <shelftrail@localhost>",
    },
    publicUrl: {
        variable: "PUBLIC_URL",
        expected: "an https:// or http:// URL",
        schema: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, "")),
        defaultValue: null,
    },
    trustProxy: {
        variable: "TRUST_PROXY",
        expected: 'a proxy count, or a comma-separated list of "loopback", addresses and subnets',
        schema: z.union([
            wholeNumberSchema,
            z
                .string()
                .transform(text => text.split(/\s*,\s*/))
                .pipe(z.array(proxyAddressSchema)),
        ]),
        defaultValue: false,
    },
    signup: {
        variable: "SIGNUP",
        expected: '"first" or "open"',
        schema: z.enum(["first", "open"]),
        defaultValue: "first",
    },
    mapFile: {
        variable: "MAP_FILE",
        expected: "a file path",
        schema: pathSchema,
        defaultValue: null,
    },
};

const readSetting = (environment, { variable, expected, schema, defaultValue }) => {
    const text = environment[variable]?.trim();
    if (!text) {
        return defaultValue;
    }
    const { success, data } = schema.safeParse(text);
    if (!success) {
        // The value is omitted because SMTP_URL may contain a password.
        throw new Error(`${variable} is invalid: expected ${expected}.`);
    }
    return data;
};

/** Returns the settings in `environment`. Throws an error that names an invalid variable. */
export const readSettings = environment =>
    Object.fromEntries(
        Object.entries(SETTING_DEFINITIONS).map(([name, definition]) => [
            name,
            readSetting(environment, definition),
        ]),
    );
