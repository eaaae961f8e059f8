import { act } from "react";
import { Platform } from "react-native";
import { toLocalDate } from "../../rules/dates.js";
import { phoneDevice } from "../../src/Device/index.js";
import { toPickerDates } from "../../src/Device/datePicker/toPickerDates.js";
import { RNCDatePicker } from "./fakes/systemModules.js";
import { renderElement, unmountRenderer } from "./render.jsx";
import { pressButton } from "./screen.js";

const { DatePicker } = phoneDevice;

const pickOnAndroid = async (element, date) => {
    RNCDatePicker.open.mockResolvedValueOnce({
        action: "dateSetAction",
        timestamp: date.getTime(),
    });
    await unmountRenderer(await renderElement(element));
};

const pickOnIos = async (element, date) => {
    const renderer = await renderElement(element);
    const calendar = renderer.root.findByType("RNDateTimePicker");
    await act(async () => calendar.props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
    await pressButton(renderer, "Done");
    await unmountRenderer(renderer);
};

const pickDate = Platform.select({ android: pickOnAndroid, ios: pickOnIos });

test.each([0, 23])("a date picked at hour %i is confirmed as that local date", async hour => {
    const onConfirm = jest.fn();
    await pickDate(
        <DatePicker value={null} onConfirm={onConfirm} onCancel={jest.fn()} />,
        new Date(2027, 3, 20, hour, 30),
    );
    expect(onConfirm.mock.calls).toEqual([["2027-04-20"]]);
});

test("a value before minimumDate opens the picker on minimumDate", () => {
    const { value } = toPickerDates({ value: "2027-04-01", minimumDate: "2027-04-14" });
    expect(toLocalDate(value)).toBe("2027-04-14");
});
