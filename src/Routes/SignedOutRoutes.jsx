import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import loginScreens from "../Screens/login/index.js";
import { CONTAINER_PROPS, SCREEN_OPTIONS } from "./navigationOptions.js";

const Stack = createNativeStackNavigator();

const SignedOutRoutes = ({ joinParams, onJoinLinkHandled }) => {
    const navigationRef = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        if (isReady && joinParams) {
            navigationRef.reset({
                index: 1,
                routes: [{ name: "SignIn" }, { name: "Join", params: joinParams }],
            });
            onJoinLinkHandled();
        }
    }, [isReady, joinParams, navigationRef, onJoinLinkHandled]);

    return (
        <NavigationContainer
            ref={navigationRef}
            onReady={() => setIsReady(true)}
            {...CONTAINER_PROPS}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                {loginScreens.map(screen => (
                    <Stack.Screen key={screen.name} {...screen} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default SignedOutRoutes;
