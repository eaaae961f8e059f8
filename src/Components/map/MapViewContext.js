import { createContext } from "react";

/** Holds a component that replaces the SVG map and takes the props of MapView, or null. */
export const MapViewContext = createContext(null);
