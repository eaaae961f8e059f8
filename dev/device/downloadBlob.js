import { DeviceError } from "../../src/Device/DeviceError.js";

export const downloadBlob = async ({ url, headers }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) {
        throw new DeviceError(`GET ${url} returned ${response.status}`, {
            status: response.status,
        });
    }
    return response.blob();
};
