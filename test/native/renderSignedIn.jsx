import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DeviceContext } from "../../src/Device/DeviceContext.js";
import { phoneDevice } from "../../src/Device/index.js";
import { useSession } from "../../src/stores/session.js";
import SyncProvider from "../../src/stores/SyncProvider.jsx";
import { saveSession } from "../../src/Sync/sessionStorage.js";
import { renderElement } from "./render.jsx";
import { SESSION } from "./session.js";

const SignedInContent = ({ children }) => useSession().status === "signedIn" && children;

/** Renders `element` inside the app's providers, with SESSION restored from the keychain. */
export const renderSignedIn = async element => {
    await saveSession(phoneDevice, SESSION);
    return renderElement(
        <GestureHandlerRootView>
            <DeviceContext.Provider value={phoneDevice}>
                <SyncProvider device={phoneDevice}>
                    <SignedInContent>{element}</SignedInContent>
                </SyncProvider>
            </DeviceContext.Provider>
        </GestureHandlerRootView>,
    );
};
