import { createStore } from "zustand/vanilla";
import {
    postAcceptCode,
    postForgotPassword,
    postLogin,
    postLogout,
    postSignUp,
} from "../Api/auth.js";
import { createConnection } from "../Api/connection.js";
import { serverUrlField } from "../Api/serverUrl.js";
import { parseOrThrow } from "./captures/validation.js";
import { createSerialRunner, ignoreError } from "./concurrency.js";
import { createSessionClient } from "./sessionClient.js";
import { clearSession, readLastAccount, readSession, saveSession } from "./sessionStorage.js";
import { deleteOrphanedPhotos } from "./storage/photoCleanup.js";
import { openWorkspace } from "./workspace.js";

/**
 * The root of the data layer: it restores, starts and ends sign-ins, each with its own workspace.
 * `transport` sends one HTTP request and `startTimer` schedules a callback.
 */
export const createSessionManager = ({ device, defaultServerUrl = "", transport, startTimer }) => {
    const { clock } = device;
    // A closed `workspace` stays in the store until the next one, for screens that are unmounting.
    const store = createStore(() => ({
        status: "restoring",
        workspace: null,
        user: null,
        isDisabled: false,
        serverUrl: defaultServerUrl,
        lastEmail: "",
        endReason: null,
        storageError: null,
    }));
    // Session changes run one at a time, so the keychain always ends with the latest of them.
    const runInOrder = createSerialRunner();

    const connectTo = serverUrl => createConnection({ serverUrl, transport, clock });

    const getOpenWorkspace = () => {
        const { status, workspace } = store.getState();
        return status === "signedIn" ? workspace : null;
    };

    // When the write fails, the session still works until the app closes.
    const persistSession = session => saveSession(device, session).catch(ignoreError);

    const endSession = async endReason => {
        const workspace = getOpenWorkspace();
        await workspace.close();
        const { session } = workspace.connectionStore.getState();
        await clearSession(device, session);
        store.setState({ status: "signedOut", user: null, isDisabled: false, endReason });
        return session;
    };

    const startSession = async session => {
        const { serverUrl, user } = session;
        const runIfCurrent = operation =>
            runInOrder(() => getOpenWorkspace()?.api === sessionClient.api && operation());
        const sessionClient = createSessionClient({
            session,
            transport,
            clock,
            onSessionChange: nextSession => runIfCurrent(() => persistSession(nextSession)),
            onSessionExpired: () => runIfCurrent(() => endSession("expired")),
        });
        const workspace = await openWorkspace({ device, sessionClient, startTimer });
        sessionClient.store.subscribe(state => {
            if (getOpenWorkspace() === workspace) {
                store.setState({ user: state.session.user, isDisabled: state.isDisabled });
            }
        });
        device.network.setServerUrl(serverUrl);
        store.setState({
            status: "signedIn",
            workspace,
            user,
            serverUrl,
            lastEmail: user.email,
            endReason: null,
        });
        workspace.refreshAll();
    };

    const loadStoredSession = async () => {
        const [lastAccount, photoFileNames] = await Promise.all([
            readLastAccount(device.storage),
            device.photos.listPhotos().catch(() => []),
        ]);
        const wasSignedIn = Boolean(lastAccount?.signedInUserId);
        const session = wasSignedIn && (await readSession(device.keychain, lastAccount));
        if (session) {
            await startSession(session);
        } else {
            store.setState({
                status: "signedOut",
                serverUrl: lastAccount?.serverUrl ?? defaultServerUrl,
                lastEmail: lastAccount?.email ?? "",
                endReason: wasSignedIn ? "unreadable" : null,
            });
        }
        deleteOrphanedPhotos(device, photoFileNames).catch(ignoreError);
    };

    const restoreSession = () =>
        runInOrder(async () => {
            await getOpenWorkspace()?.close();
            store.setState({ status: "restoring", user: null, storageError: null });
            await loadStoredSession().catch(storageError =>
                store.setState({ status: "unavailable", storageError }),
            );
        });

    const signOut = () =>
        runInOrder(async () => {
            if (getOpenWorkspace()) {
                const { serverUrl, refreshToken } = await endSession(null);
                postLogout(connectTo(serverUrl), { refreshToken }).catch(ignoreError);
            }
        });

    const authenticate = async (postCredentials, { serverUrl: typedUrl, ...credentials }) => {
        const serverUrl = parseOrThrow(serverUrlField, typedUrl);
        const session = {
            ...(await postCredentials(connectTo(serverUrl), credentials)),
            serverUrl,
        };
        signOut();
        await runInOrder(async () => {
            await persistSession(session);
            await startSession(session);
        });
    };

    /** Restores the stored session and follows the network. Returns the function that stops both. */
    const start = () => {
        let wasOnline = true;
        restoreSession();
        const unsubscribe = device.network.subscribe(isOnline => {
            // The device's report is only a hint: the request decides whether the app is online.
            const workspace = getOpenWorkspace();
            const isRetryDue = isOnline && !workspace?.connectionStore.getState().isOnline;
            if (isOnline !== wasOnline || isRetryDue) {
                workspace?.refreshAll();
            }
            wasOnline = isOnline;
        });
        return () => {
            unsubscribe();
            runInOrder(() => getOpenWorkspace()?.close());
        };
    };

    return {
        store,
        start,
        refreshAll: () => getOpenWorkspace()?.refreshAll(),
        actions: {
            restoreSession,
            signOut,
            signIn: input => authenticate(postLogin, input),
            signUp: input => authenticate(postSignUp, input),
            join: input => authenticate(postAcceptCode, input),
            requestPasswordReset: async ({ serverUrl, email }) =>
                postForgotPassword(connectTo(parseOrThrow(serverUrlField, serverUrl)), { email }),
        },
    };
};
