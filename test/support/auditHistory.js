/** Starts on Audit History, picks the newest audit and the one before it, and ends on Compare. */
export const compareLatestAudits = async phone => {
    const uncheckedAudits = phone.page
        .getByRole("checkbox", { checked: false })
        .filter({ visible: true });
    await phone.tap("Compare");
    await uncheckedAudits.first().click();
    await phone.waitForText("Pick the second audit");
    await uncheckedAudits.first().click();
    await phone.getByRole("radio", "Changes only").waitFor();
};
