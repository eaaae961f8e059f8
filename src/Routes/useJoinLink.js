import { useCallback, useEffect, useState } from "react";
import { useDevice } from "../Device/DeviceContext.js";
import { parseJoinLink } from "./parseJoinLink.js";

/** Returns the params of the latest unhandled invitation link, and a function that clears them. */
export const useJoinLink = () => {
    const { links } = useDevice();
    const [joinParams, setJoinParams] = useState(null);
    const clearJoinParams = useCallback(() => setJoinParams(null), []);

    useEffect(() => {
        const handleUrl = url => setJoinParams(current => parseJoinLink(url) ?? current);
        links.getInitialUrl().then(handleUrl);
        return links.subscribe(handleUrl);
    }, [links]);

    return { joinParams, clearJoinParams };
};
