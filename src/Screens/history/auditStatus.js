export const AUDIT_STATUS_TONES = {
    draft: "neutral",
    queued: "warning",
    submitted: "success",
    failed: "error",
};
