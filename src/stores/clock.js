import { useContext } from "react";
import { useStore } from "zustand";
import { toLocalDate } from "../../rules/dates.js";
import { SyncContext } from "./syncContext.js";

/** Returns `deriveValue(now)`, a primitive, and renders again only when it changes. */
export const useClockValue = deriveValue =>
    useStore(useContext(SyncContext).clockStore, state => deriveValue(state.now));

export const useNow = () => useClockValue(now => now);

export const useToday = () => useClockValue(toLocalDate);
