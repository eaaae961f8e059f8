import { useEffect } from "react";
import { resolveConfirmation } from "../Components/feedback/confirmStore.js";
import { hideToast, showToast } from "../Components/feedback/toastStore.js";
import Launch from "../Screens/login/Launch.jsx";
import { useSession } from "../stores/session.js";
import SignedInRoutes from "./SignedInRoutes.jsx";
import SignedOutRoutes from "./SignedOutRoutes.jsx";
import { useJoinLink } from "./useJoinLink.js";

const dismissMessages = () => {
    resolveConfirmation(false);
    hideToast();
};

const Routes = () => {
    const { status, user } = useSession();
    const { joinParams, clearJoinParams } = useJoinLink();

    // A dialog or toast may name one user's records, so neither outlives that user's session.
    useEffect(() => dismissMessages, [status]);

    useEffect(() => {
        if (joinParams && status === "signedIn") {
            showToast("To use this invitation, sign out and open its link again.", {
                tone: "warning",
            });
            clearJoinParams();
        }
    }, [joinParams, status, clearJoinParams]);

    if (status === "signedIn") {
        return <SignedInRoutes key={user.id} />;
    }
    if (status === "signedOut") {
        return <SignedOutRoutes joinParams={joinParams} onJoinLinkHandled={clearJoinParams} />;
    }
    return <Launch />;
};

export default Routes;
