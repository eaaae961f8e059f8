import assert from "node:assert/strict";
import { test } from "node:test";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createElement } from "react";
import { renderToString } from "react-dom/server";
import { createStore } from "zustand/vanilla";
import { useStoredPages, useStoredQuery } from "../../../src/stores/storedQuery.js";
import { SyncContext } from "../../../src/stores/syncContext.js";

const queryKey = ["attendance"];
const fetchPage = async () => ({ items: ["another rep's day"], next: null });

const PagedItems = () => useStoredPages({ queryKey, fetchPage }).items.join();
const QueryItems = () => useStoredQuery({ queryKey, queryFn: fetchPage }).data?.items.join();

const renderAsRole = (Component, client, role) => {
    const workspace = {
        connectionStore: createStore(() => ({ session: { user: { role } } })),
        queryCache: { readResponse: async () => null, writeResponse: () => {} },
    };
    const value = { sessionManager: { store: createStore(() => ({ workspace })) } };
    const content = createElement(QueryClientProvider, { client }, createElement(Component));
    return renderToString(createElement(SyncContext.Provider, { value }, content));
};

for (const [hookName, Component] of [
    ["useStoredPages", PagedItems],
    ["useStoredQuery", QueryItems],
]) {
    test(`${hookName} hides a response cached under another role`, async t => {
        const client = new QueryClient();
        t.after(() => client.clear());
        renderAsRole(Component, client, "supervisor");
        await client.getQueryCache().find({ queryKey, exact: false }).fetch();

        assert.match(renderAsRole(Component, client, "supervisor"), /another rep/);
        assert.equal(renderAsRole(Component, client, "rep"), "");
    });
}
