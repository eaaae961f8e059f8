// What happens to the phone, the network and the server, whatever the user is doing.
import { getPhotoFileName } from "../../rules/photos.js";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const pickAnyOutlet = ({ reps, random }) => random.pickItem(reps.flatMap(rep => rep.outlets));

export const killApp = environment => {
    environment.scheduler.dropOperations();
    environment.isUserWaiting = false;
    environment.phone.startApp();
};

export const ENVIRONMENT_EVENTS = {
    killApp,
    swapUsers: environment => {
        environment.reps.reverse();
        environment.isSignOutDue = true;
    },
    toggleConnectivity: ({ network, phone }) => {
        network.isOnline = !network.isOnline;
        phone.hardware.networkListeners.forEach(listener => listener(network.isOnline));
    },
    fillStorage: ({ phone }) => {
        phone.hardware.isStorageFull = true;
    },
    freeStorage: ({ phone }) => {
        phone.hardware.isStorageFull = false;
    },
    losePhotoFile: ({ phone, random, photoBytes, lostPhotoKeys }) => {
        const { files } = phone.hardware;
        const storedKeys = [...photoBytes.keys()].filter(key => files.has(getPhotoFileName(key)));
        if (storedKeys.length > 0) {
            const key = random.pickItem(storedKeys);
            files.delete(getPhotoFileName(key));
            lostPhotoKeys.add(key);
        }
    },
    fireTimers: ({ phone, random }) => phone.fireTimers(random.pickItem([5000, 30_000, 600_000])),
    changePhoneClock: ({ phone: { hardware }, random }) => {
        const { nowMs } = hardware;
        hardware.nowMs = random.pickItem([
            nowMs + DAY_MS,
            nowMs + 21 * DAY_MS,
            nowMs - 5 * HOUR_MS,
            nowMs - DAY_MS,
            30 * DAY_MS,
        ]);
    },
    expireAccessTokens: ({ server }) => server.clock.advance(2 * HOUR_MS),
    revokeSession: async ({ server, phone }) => {
        const refreshToken = JSON.parse(phone.hardware.secret)?.refreshToken;
        await server.request("POST", "/auth/logout", { body: { refreshToken } });
    },
    deliverDelayedRequests: ({ network }) => network.deliverDelayedRequests(),
    deleteOutlet: environment =>
        environment.supervisor.delete(`/outlets/${pickAnyOutlet(environment).id}`),
    reassignOutlet: environment =>
        environment.supervisor.post("/outlets/assign", {
            outletIds: [pickAnyOutlet(environment).id],
            userId: environment.random.pickItem(environment.reps).id,
        }),
    deleteProduct: ({ supervisor, products, random }) =>
        supervisor.delete(`/products/${random.pickItem(products).id}`),
};
