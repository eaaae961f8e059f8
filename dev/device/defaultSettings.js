/** The state of a simulated phone on which everything works. */
export const DEFAULT_SETTINGS = {
    position: null,
    accuracy: 20,
    positionAgeMs: 0,
    isMocked: false,
    isLocationEnabled: true,
    hasLocationPermission: true,
    hasCameraPermission: true,
    isCameraBroken: false,
    isPhotoDamaged: false,
    isStorageFull: false,
    isAirplaneMode: false,
    canOpenLinks: true,
    clockOffsetMs: 0,
    fontScale: 1,
    mapStyle: "drawn",
};
