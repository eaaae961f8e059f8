import NetInfo from "@react-native-community/netinfo";

const UNREACHABLE_POLL_INTERVAL_MS = 10_000;

const unsubscribeByListener = new Map();
let serverUrl = null;

// Without a server to poll, NetInfo reports isInternetReachable as false. It is null during a poll.
const isOnline = ({ isConnected, isInternetReachable }) =>
    isConnected !== false && (serverUrl === null || isInternetReachable !== false);

const addNetInfoListener = listener => {
    const unsubscribe = NetInfo.addEventListener(state => listener(isOnline(state)));
    unsubscribeByListener.set(listener, unsubscribe);
};

const setServerUrl = url => {
    serverUrl = url;
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityShortTimeout: UNREACHABLE_POLL_INTERVAL_MS,
        // Android's own check asks whether the public internet is reachable, not our server.
        useNativeReachability: false,
    });
    // NetInfo.configure() removes every listener.
    [...unsubscribeByListener.keys()].forEach(addNetInfoListener);
};

const subscribe = listener => {
    addNetInfoListener(listener);
    return () => {
        unsubscribeByListener.get(listener)?.();
        unsubscribeByListener.delete(listener);
    };
};

// NetInfo polls a Google URL by default.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = { setServerUrl, subscribe };
