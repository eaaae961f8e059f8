import { describeCount } from "../../rules/numbers.js";
import { confirmAction } from "../Components/index.js";
import { useSession } from "../stores/session.js";
import { useUploadCounts } from "../stores/uploads.js";

const describeUnsentWork = ({ pendingCount, failedCount, draftCount }) =>
    [
        pendingCount > 0 && `${describeCount(pendingCount, "record")} waiting to be sent`,
        failedCount > 0 && `${describeCount(failedCount, "record")} that failed to send`,
        draftCount > 0 && describeCount(draftCount, "unfinished draft"),
    ]
        .filter(Boolean)
        .join(", ");

/** Returns a function that signs out after a confirmation that lists the unsent work. */
export const useSignOutConfirmation = () => {
    const { signOut } = useSession();
    const unsentWork = describeUnsentWork(useUploadCounts());

    return async () => {
        const isConfirmed = await confirmAction({
            title: unsentWork ? "Sign out with unsent work?" : "Sign out?",
            message: unsentWork
                ? `Still on this phone: ${unsentWork}. Nothing is lost, but nothing is sent until you sign in on this phone again.`
                : "All your work has been sent. You will need signal to sign in again.",
            confirmLabel: "Sign out",
            destructive: unsentWork !== "",
        });
        if (isConfirmed) {
            await signOut();
        }
    };
};
