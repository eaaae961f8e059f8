import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { isSupervisor } from "../../rules/accounts.js";
import { ScreenErrorBoundary } from "../Components/index.js";
import { useUser } from "../stores/session.js";
import { SCREEN_OPTIONS } from "./navigationOptions.js";
import { signedInScreens } from "./screens.js";

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;

const MainStack = () => {
    const user = useUser();
    const screens = signedInScreens.filter(screen => !screen.supervisorOnly || isSupervisor(user));
    return (
        <Stack.Navigator
            initialRouteName="Dashboard"
            screenOptions={SCREEN_OPTIONS}
            screenLayout={renderScreenLayout}
        >
            {screens.map(({ name, component, options }) => (
                <Stack.Screen key={name} name={name} component={component} options={options} />
            ))}
        </Stack.Navigator>
    );
};

export default MainStack;
