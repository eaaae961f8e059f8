import { ActivityIndicator } from "react-native";
import { colors } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import StateFrame from "./StateFrame.jsx";

const LoadingState = ({ label = "Loading…", style }) => (
    <StateFrame role="status" style={style}>
        <ActivityIndicator aria-hidden size="large" color={colors.brand} />
        <AppText color="textSecondary" align="center">
            {label}
        </AppText>
    </StateFrame>
);

export default LoadingState;
