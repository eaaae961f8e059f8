import { useWindowDimensions } from "react-native";
import { sizes } from "../../Config/theme.js";

/** Returns whether the window is wide enough for the drawer to stay open. */
export const useIsWideWindow = () => useWindowDimensions().width >= sizes.wideWindow;
