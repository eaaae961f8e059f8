import assert from "node:assert/strict";
import { test } from "node:test";
import { serverUrlField } from "../../../src/Api/serverUrl.js";

test("every spelling of one server address gives the same URL", () => {
    for (const text of [
        "audits.example.com",
        " HTTPS://Audits.Example.com/ ",
        "audits.example.com//",
    ]) {
        assert.equal(serverUrlField.parse(text), "https://audits.example.com");
    }
});

test("a scheme, a port and a path are kept", () => {
    assert.equal(
        serverUrlField.parse("http://audits.test:8080/Field"),
        "http://audits.test:8080/Field",
    );
});

test("text that is not a server address is refused", () => {
    for (const text of [
        "",
        "two words",
        "ftp://example.com",
        "user@example.com",
        "example.com?a=1",
    ]) {
        assert.equal(serverUrlField.safeParse(text).success, false, text);
    }
});
