// SVG text of the logo, for the screens and for scripts/buildIcons.js.
import { colors } from "./theme.js";

const MARK_SIZE = 64;

/** Two packs and a map pin on a shelf. */
export const MARK = `<rect x="12" y="27" width="8" height="14" rx="2" fill="${colors.brandTint}"/>
<rect x="23" y="20" width="8" height="21" rx="2" fill="${colors.brandTint}"/>
<path fill="${colors.onBrand}" fill-rule="evenodd" d="M44 14a9 9 0 0 0-9 9c0 7 9 18 9 18s9-11 9-18a9 9 0 0 0-9-9zm0 5.5a3.5 3.5 0 1 1 0 7 3.5 3.5 0 0 1 0-7z"/>
<rect x="10" y="44" width="44" height="5" rx="2.5" fill="${colors.onBrand}"/>`;

export const buildSvg = (content, padding = 0) => {
    const size = MARK_SIZE + 2 * padding;
    const viewBox = `${-padding} ${-padding} ${size} ${size}`;
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">\n${content}\n</svg>\n`;
};

export const buildIconSvg = cornerRadius =>
    buildSvg(
        `<rect width="${MARK_SIZE}" height="${MARK_SIZE}" rx="${cornerRadius}" fill="${colors.brand}"/>\n${MARK}`,
    );
