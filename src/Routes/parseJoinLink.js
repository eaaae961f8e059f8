import { getStateFromPath } from "@react-navigation/native";
import { z } from "zod";
import { APP_LINK_PREFIX, JOIN_LINK_PATH } from "../../rules/joinLink.js";

const LINK_CONFIG = { screens: { Join: JOIN_LINK_PATH } };

const optionalText = z.string().catch("");
const paramsSchema = z.object({ server: optionalText, email: optionalText, code: optionalText });

/** Returns the Join screen's params for an invitation link, or null for any other `url`. */
export const parseJoinLink = url => {
    if (!url?.startsWith(APP_LINK_PREFIX)) {
        return null;
    }
    const route = getStateFromPath(url.slice(APP_LINK_PREFIX.length), LINK_CONFIG)?.routes[0];
    if (!route) {
        return null;
    }
    const { server, email, code } = paramsSchema.parse(route.params ?? {});
    return { serverUrl: server, email, code };
};
