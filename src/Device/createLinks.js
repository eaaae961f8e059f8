import { hasPosition } from "../../rules/geo.js";
import { toAsciiDigits } from "../../rules/numbers.js";

// Parentheses delimit the label in a geo: URL, and map apps decode the URL before parsing it.
const encodeLabel = name => encodeURIComponent(name.replace(/[()]/g, ""));

const buildGeoUrl = ({ lat, lng, address, name }) => {
    if (!hasPosition({ lat, lng })) {
        return `geo:0,0?q=${encodeURIComponent(address || name)}`;
    }
    const label = name ? `(${encodeLabel(name)})` : "";
    return `geo:${lat},${lng}?q=${lat},${lng}${label}`;
};

const buildAppleMapsUrl = ({ lat, lng, address, name }) => {
    const destination = hasPosition({ lat, lng })
        ? `${lat},${lng}`
        : encodeURIComponent(address || name);
    return `https://maps.apple.com/?daddr=${destination}`;
};

// Dropping * and # keeps a stored number from running a carrier service code.
const buildPhoneUrl = number => `tel:${toAsciiDigits(number).replace(/[^\d+]/g, "")}`;

/** `linking` is React Native's Linking module; `platform` is "android" or "ios". */
export const createLinks = ({ linking, platform }) => {
    const buildDirectionsUrl = platform === "ios" ? buildAppleMapsUrl : buildGeoUrl;

    return {
        openDirections: place => linking.openURL(buildDirectionsUrl(place)),
        callPhone: number => linking.openURL(buildPhoneUrl(number)),
        openUrl: url => linking.openURL(url),
        openSettings: () => linking.openSettings(),
        getInitialUrl: () => linking.getInitialURL(),
        subscribe: listener => {
            const subscription = linking.addEventListener("url", event => listener(event.url));
            return () => subscription.remove();
        },
    };
};
