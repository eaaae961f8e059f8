/** Returns Pill props for a disabled or invited `user`, or null for an active one. */
export const getAccountStatus = user => {
    if (!user.active) {
        return { label: "Disabled", tone: "neutral" };
    }
    return user.invited ? { label: "Invited", tone: "warning" } : null;
};
