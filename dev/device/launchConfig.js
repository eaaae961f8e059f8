/**
 * `{runId, serverUrl, settings, session?, initialUrl?}`, injected into the page by the dev server
 * or the test harness. A new `runId` means a new server database, so the stand-ins start empty.
 */
export const launchConfig = globalThis.launchConfig;
