import { useNavigation } from "@react-navigation/native";
import { showToast, useUnsavedChangesGuard } from "../../Components/index.js";

/** Guards the unsaved values of `form`. Returns a function that closes the screen after a save. */
export const useFormExit = form => {
    const navigation = useNavigation();
    const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
    return toastMessage => {
        showToast(toastMessage);
        allowLeave();
        // The user may have left the screen while the request was pending.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
};
