// First, because the uuid package needs crypto.getRandomValues and Hermes has none.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import appConfig from "./app.json";
import App from "./src/App.jsx";
import { phoneDevice } from "./src/Device/index.js";

const PhoneApp = () => <App device={phoneDevice} defaultServerUrl={appConfig.defaultServerUrl} />;

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
