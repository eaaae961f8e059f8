import { StyleSheet } from "react-native";
import { colors, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import Button from "../controls/Button.jsx";
import Card from "./Card.jsx";
import Column from "./Column.jsx";
import Row from "./Row.jsx";

const Section = ({ title, icon, action, card, style, children }) => {
    const Container = card ? Card : Column;
    return (
        <Container style={style}>
            <Row>
                {icon ? <Icon icon={icon} color={colors.brandText} /> : null}
                <AppText heading flex variant="heading">
                    {title}
                </AppText>
                {action ? (
                    <Button compact variant="text" style={styles.action} {...action} />
                ) : null}
            </Row>
            {children}
        </Container>
    );
};

export default Section;

const styles = StyleSheet.create({
    // Negative margins keep the full touch target without making the heading row taller.
    action: { marginVertical: -spacing.sm, marginRight: -spacing.ms, maxWidth: "50%" },
});
