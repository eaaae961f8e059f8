import { useState } from "react";
import { Server } from "react-native-feather";
import { AppText, BoundField, Button, CaptionedValue, Row } from "../../Components/index.js";

/** A known server address is one line of text until the user chooses to change it. */
const ServerField = ({ form }) => {
    const serverUrl = form.getValues("serverUrl");
    const [isEditing, setIsEditing] = useState(serverUrl === "");

    if (isEditing || form.formState.errors.serverUrl) {
        return (
            <BoundField
                form={form}
                name="serverUrl"
                label="Server address"
                hint="Your invitation or your supervisor has it."
                placeholder="audits.example.com"
                icon={Server}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                onFocus={() => setIsEditing(true)}
            />
        );
    }
    return (
        <Row>
            <CaptionedValue
                label="Server"
                value={
                    <AppText variant="label" numberOfLines={1}>
                        {serverUrl.replace(/^https:\/\//, "")}
                    </AppText>
                }
            />
            <Button
                compact
                variant="text"
                label="Change"
                accessibilityLabel="Change server"
                onPress={() => setIsEditing(true)}
            />
        </Row>
    );
};

export default ServerField;
