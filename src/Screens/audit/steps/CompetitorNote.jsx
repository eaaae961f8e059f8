import { useState } from "react";
import { StyleSheet } from "react-native";
import { MAX_TEXT_LENGTH } from "../../../../rules/limits.js";
import { Button, TextField } from "../../../Components/index.js";
import { spacing } from "../../../Config/theme.js";

/** An "Add note" button until it is pressed or `value` has text. */
const CompetitorNote = fieldProps => {
    const [isEditing, setIsEditing] = useState(false);
    const startEditing = () => setIsEditing(true);

    if (!isEditing && fieldProps.value === "") {
        return (
            <Button
                compact
                variant="text"
                label="Add note"
                onPress={startEditing}
                style={styles.button}
            />
        );
    }
    return (
        <TextField
            multiline
            label="Activity notes"
            placeholder="Offers, displays, new packs"
            maxLength={MAX_TEXT_LENGTH}
            autoFocus={isEditing}
            onFocus={startEditing}
            {...fieldProps}
        />
    );
};

export default CompetitorNote;

const styles = StyleSheet.create({
    button: { alignSelf: "flex-start", marginLeft: -spacing.ms, marginVertical: -spacing.sm },
});
