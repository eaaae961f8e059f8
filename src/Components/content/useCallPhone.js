import { useDevice } from "../../Device/DeviceContext.js";
import { showToast } from "../feedback/toastStore.js";

/** Returns a function that dials a number, or shows a toast on a device with no dialler. */
export const useCallPhone = () => {
    const { links } = useDevice();
    return number =>
        links.callPhone(number).catch(() =>
            showToast(`This device cannot make calls. The number is ${number}.`, {
                tone: "error",
            }),
        );
};
