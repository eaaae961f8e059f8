import { Children } from "react";
import { StyleSheet, View } from "react-native";
import Row from "../layout/Row.jsx";

/** Buttons share the width, and wrap to a new line instead of breaking their labels. */
const ButtonRow = ({ style, children }) => (
    <Row wrap style={style}>
        {Children.toArray(children).map(child => (
            <View key={child.key} style={styles.cell}>
                {child}
            </View>
        ))}
    </Row>
);

export default ButtonRow;

const styles = StyleSheet.create({
    cell: { flexGrow: 1, maxWidth: "100%" },
});
