// Steps of a rep's working day, for screen tests. `phone` is the object that `openPhone` returns.

/** Opens the camera with the button `buttonName`, takes a photo and accepts it. */
export const takePhoto = async (phone, buttonName) => {
    await phone.tap(buttonName);
    await phone.tap("Take photo");
    await phone.tap("Use photo");
};

/** Starts and ends on the Dashboard. */
export const startDay = async phone => {
    await phone.tap("Start Day");
    await takePhoto(phone, "Add check-in photo");
    await phone.tap("Submit check-in");
    await phone.getByRole("button", "End Day").waitFor();
};

/** Starts on the Dashboard and ends on the outlet's detail screen. */
export const openOutlet = async (phone, outletName) => {
    await phone.tap("Outlets");
    await phone.getByRole("searchbox", "Search outlets").waitFor();
    await phone.getByText(outletName).click();
    await phone.getByRole("button", "Directions").waitFor();
};
