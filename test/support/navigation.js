/** Opens the drawer from the Dashboard and taps the item named `label`. */
export const openMenuItem = async (phone, label) => {
    await phone.tap("Open menu");
    const menu = phone.getByRole("navigation", "Menu");
    await menu.getByRole("button", { name: new RegExp(`^${label}`) }).click();
    await phone.page.getByLabel("Menu", { exact: true }).waitFor({ state: "detached" });
};

export const tapDialogButton = (phone, name) =>
    phone.page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

/** Opens the picker field labelled `label` and chooses `optionLabel`. */
export const chooseOption = async (phone, label, optionLabel) => {
    await phone.tap(new RegExp(`^${label}: `));
    await phone.tap(optionLabel, "radio");
};

export const signOut = async phone => {
    await openMenuItem(phone, "Sign out");
    await tapDialogButton(phone, "Sign out");
    await phone.getByRole("button", "Sign in").waitFor();
};
