import { StyleSheet } from "react-native";
import { Phone } from "react-native-feather";
import { sizes } from "../../Config/theme.js";
import Touchable from "../controls/Touchable.jsx";
import IconText from "./IconText.jsx";
import { useCallPhone } from "./useCallPhone.js";
import ValueText from "./ValueText.jsx";

const PhoneLink = ({ number, name, style }) => {
    const callPhone = useCallPhone();
    if (!number) {
        return <ValueText value={null} />;
    }
    return (
        <Touchable
            aria-label={name ? `Call ${name}, ${number}` : `Call ${number}`}
            onPress={() => callPhone(number)}
            style={[styles.link, style]}
        >
            <IconText icon={Phone} variant="label" color="brandText">
                {number}
            </IconText>
        </Touchable>
    );
};

export default PhoneLink;

const styles = StyleSheet.create({
    link: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
});
