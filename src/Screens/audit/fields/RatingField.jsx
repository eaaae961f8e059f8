import { StyleSheet } from "react-native";
import { Star } from "react-native-feather";
import { FieldFrame, Icon, Row, Touchable } from "../../../Components/index.js";
import { colors, sizes } from "../../../Config/theme.js";

const RATING_LABELS = ["Very unhappy", "Unhappy", "Neutral", "Happy", "Very happy"];

const RatingField = ({ label, value, error, onChange }) => (
    <FieldFrame
        label={label}
        error={error}
        hint={
            value
                ? `${value} of 5: ${RATING_LABELS[value - 1]}. Tap it again to clear.`
                : "Not rated"
        }
    >
        <Row role="radiogroup" aria-label={label} gap="none">
            {RATING_LABELS.map((ratingLabel, index) => {
                const rating = index + 1;
                const isFilled = value !== null && rating <= value;
                return (
                    <Touchable
                        key={rating}
                        role="radio"
                        aria-label={`${rating} of 5`}
                        aria-checked={rating === value}
                        accessibilityHint={ratingLabel}
                        onPress={() => onChange(rating === value ? null : rating)}
                        style={styles.star}
                    >
                        <Icon
                            icon={Star}
                            size="badge"
                            strokeWidth={1.5}
                            color={isFilled ? colors.brand : colors.borderStrong}
                            fill={isFilled ? colors.brand : colors.transparent}
                        />
                    </Touchable>
                );
            })}
        </Row>
    </FieldFrame>
);

export default RatingField;

const styles = StyleSheet.create({
    star: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        minHeight: sizes.header,
        maxWidth: 2 * sizes.badge,
    },
});
