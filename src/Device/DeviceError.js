/** An error that callers branch on: `code` names a device failure, `status` an HTTP status. */
export class DeviceError extends Error {
    constructor(message, { code, status }) {
        super(message);
        this.name = "DeviceError";
        this.code = code;
        this.status = status;
    }
}
