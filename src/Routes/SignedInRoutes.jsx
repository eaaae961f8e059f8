import { createDrawerNavigator } from "@react-navigation/drawer";
import {
    CommonActions,
    NavigationContainer,
    useNavigationContainerRef,
} from "@react-navigation/native";
import { useIsWideWindow } from "../Components/index.js";
import StreetTileDownloader from "../Components/map/StreetTileDownloader.jsx";
import { colors, sizes } from "../Config/theme.js";
import DrawerContent from "./DrawerContent.jsx";
import MainStack from "./MainStack.jsx";
import { CONTAINER_PROPS, SCREEN_OPTIONS } from "./navigationOptions.js";

const Drawer = createDrawerNavigator();

const DRAWER_OPTIONS = {
    ...SCREEN_OPTIONS,
    drawerStyle: { width: sizes.drawerWidth },
    overlayColor: colors.scrim,
    // A swipe from the edge is the system's back gesture.
    swipeEnabled: false,
};

/** Returns an action that leaves the mounted Dashboard at the bottom and `name` above it. */
const createSectionAction = (stackState, name) => {
    const dashboard = stackState.routes[0];
    const routes = name === dashboard.name ? [dashboard] : [dashboard, { name }];
    return CommonActions.reset({ index: routes.length - 1, routes });
};

const SignedInRoutes = () => {
    const navigationRef = useNavigationContainerRef();
    const isWideWindow = useIsWideWindow();
    const openSection = name =>
        navigationRef.dispatch(stackState => createSectionAction(stackState, name));

    return (
        <NavigationContainer ref={navigationRef} {...CONTAINER_PROPS}>
            <Drawer.Navigator
                screenOptions={{
                    ...DRAWER_OPTIONS,
                    drawerType: isWideWindow ? "permanent" : "front",
                }}
                drawerContent={props => (
                    <DrawerContent {...props} isPermanent={isWideWindow} onSelect={openSection} />
                )}
            >
                <Drawer.Screen name="Main" component={MainStack} />
            </Drawer.Navigator>
            <StreetTileDownloader />
        </NavigationContainer>
    );
};

export default SignedInRoutes;
