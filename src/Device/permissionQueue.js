import { createSerialRunner } from "../Sync/concurrency.js";

// Android shows one permission dialog at a time, and reports a concurrent request as denied.
export const enqueuePermissionRequest = createSerialRunner();
