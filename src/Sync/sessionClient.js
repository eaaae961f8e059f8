import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createApiClient } from "../Api/client.js";
import { createConnection } from "../Api/connection.js";

/**
 * Returns the API client of `session`, with a store of what its requests have shown about the
 * account and the connection. `onSessionChange` receives the session when its tokens or user change.
 */
export const createSessionClient = ({
    session,
    transport,
    clock,
    onSessionChange,
    onSessionExpired,
}) => {
    const store = createStore(() => ({
        session,
        isDisabled: false,
        isOnline: true,
        clockSkewMs: null,
        serverTimeMs: null,
    }));

    const updateSession = async ({ user, ...tokens }) => {
        const previous = store.getState().session;
        const next = {
            ...previous,
            ...tokens,
            user: shallow(user, previous.user) ? previous.user : user,
        };
        if (!shallow(next, previous)) {
            store.setState({ session: next });
            await onSessionChange(next);
        }
    };

    const connection = createConnection({
        serverUrl: session.serverUrl,
        transport,
        clock,
        onReachable: serverTimeMs => {
            const clockSkewMs = clock.getNow().getTime() - serverTimeMs;
            store.setState({ isOnline: true, serverTimeMs, clockSkewMs });
        },
        onUnreachable: () => store.setState({ isOnline: false }),
    });

    const api = createApiClient({
        connection,
        session,
        onSessionRefreshed: updateSession,
        onSessionExpired,
        onDisabledChange: isDisabled => store.setState({ isDisabled }),
    });

    return { api, store, updateUser: user => updateSession({ user }) };
};
