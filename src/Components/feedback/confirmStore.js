import { create } from "zustand";

export const useConfirmStore = create(() => ({ request: null }));

export const resolveConfirmation = isConfirmed => {
    const { request } = useConfirmStore.getState();
    useConfirmStore.setState({ request: null });
    request?.resolve(isConfirmed);
};

/**
 * Shows a dialog for `{title, message, confirmLabel, cancelLabel, destructive}` and resolves to
 * whether the user confirmed. A request that is still open resolves to false.
 */
export const confirmAction = options => {
    resolveConfirmation(false);
    return new Promise(resolve => useConfirmStore.setState({ request: { ...options, resolve } }));
};
