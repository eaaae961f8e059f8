import { colors, fonts } from "./theme.js";

export const mapColors = {
    land: "#F3F4F1",
    builtUp: "#EAECEE",
    building: "#DADEE3",
    green: "#CDE8CF",
    water: "#BBDEFB",
    river: "#9CCDF5",
    border: "#A9A9B8",
    rail: "#B4B9C0",
    path: "#FAFAFA",
    road: colors.surface,
    minorRoadCasing: "#D5D9DE",
    majorRoadCasing: "#BFC6CE",
    highway: "#FFE9B3",
    highwayCasing: "#E8C277",
    route: colors.brand,
    halo: colors.surface,
    legend: "rgba(255, 255, 255, 0.85)",
};

export const mapSizes = {
    defaultHeight: 220,
    marker: 26,
    person: 34,
    currentPosition: 16,
    pinWidth: 32,
    pinHeight: 42,
    outline: 2,
    control: 34,
    routeWidth: 3.5,
    labelHalo: 3,
    scaleBarLine: 1.5,
};

const streetLabel = { fontFamily: fonts.regular, fontSize: 10.5, fill: colors.textSecondary };
const mainRoadLabel = { fontFamily: fonts.medium, fontSize: 11, fill: "#4A4F55" };

/** In order of priority: a label is dropped when it collides with one of an earlier style. */
export const mapLabelStyles = {
    city: { fontFamily: fonts.semiBold, fontSize: 14, fill: colors.text },
    town: { fontFamily: fonts.medium, fontSize: 12, fill: colors.text },
    village: { fontFamily: fonts.regular, fontSize: 11, fill: colors.textSecondary },
    neighbourhood: { fontFamily: fonts.medium, fontSize: 11, fill: "#4C657F" },
    highway: mainRoadLabel,
    majorRoad: mainRoadLabel,
    minorRoad: streetLabel,
};

export const mapTypography = {
    marker: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
    legend: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 15 },
};
