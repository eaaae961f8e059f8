import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

export const showToast = (message, { tone = "success" } = {}) =>
    useToastStore.setState({ toast: { message, tone } });

export const hideToast = () => useToastStore.setState({ toast: null });
