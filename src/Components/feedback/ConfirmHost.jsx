import { AlertTriangle, HelpCircle } from "react-native-feather";
import AppText from "../content/AppText.jsx";
import Button from "../controls/Button.jsx";
import ButtonRow from "../controls/ButtonRow.jsx";
import Dialog from "../overlays/Dialog.jsx";
import { resolveConfirmation, useConfirmStore } from "./confirmStore.js";

const cancelRequest = () => resolveConfirmation(false);
const confirmRequest = () => resolveConfirmation(true);

/** Renders the request passed to confirmAction. Mounted once, above the routes. */
const ConfirmHost = () => {
    const request = useConfirmStore(state => state.request);
    if (!request) {
        return null;
    }
    const { title, message, confirmLabel, cancelLabel = "Cancel", destructive } = request;
    return (
        <Dialog
            title={title}
            icon={destructive ? AlertTriangle : HelpCircle}
            onClose={cancelRequest}
            footer={
                <ButtonRow>
                    <Button variant="secondary" label={cancelLabel} onPress={cancelRequest} />
                    <Button
                        variant={destructive ? "danger" : "primary"}
                        label={confirmLabel}
                        onPress={confirmRequest}
                    />
                </ButtonRow>
            }
        >
            <AppText>{message}</AppText>
        </Dialog>
    );
};

export default ConfirmHost;
