import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import ConfirmHost from "./Components/feedback/ConfirmHost.jsx";
import ToastHost from "./Components/feedback/ToastHost.jsx";
import { MapViewContext } from "./Components/map/MapViewContext.js";
import { DeviceContext } from "./Device/DeviceContext.js";
import Routes from "./Routes/Routes.jsx";
import SyncProvider from "./stores/SyncProvider.jsx";

/** `device` supplies all phone hardware; `MapView` optionally replaces the drawn map. */
const App = ({ device, defaultServerUrl, MapView = null }) => (
    <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
                <DeviceContext.Provider value={device}>
                    <MapViewContext.Provider value={MapView}>
                        <SyncProvider device={device} defaultServerUrl={defaultServerUrl}>
                            <StatusBar barStyle="light-content" />
                            <Routes />
                            <ConfirmHost />
                            <ToastHost />
                        </SyncProvider>
                    </MapViewContext.Provider>
                </DeviceContext.Provider>
            </KeyboardProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

export default App;
