import { act } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import NumberField from "../../src/Screens/audit/fields/NumberField.jsx";
import { renderElement, unmountRenderer } from "./render.jsx";

let renderer;

const listAnnouncements = () =>
    Platform.select({
        android: AccessibilityInfo.announceForAccessibility,
        ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    }).mock.calls.map(([message]) => message);

beforeEach(() => jest.clearAllMocks());

afterEach(() => unmountRenderer(renderer));

test("focus selects the existing number with setSelection only on iOS", async () => {
    const setSelection = jest.fn();
    renderer = await renderElement(<NumberField label="Shelf" value="12" />);
    const input = renderer.root.findByType("TextInput");

    await act(async () => input.props.onFocus({ currentTarget: { setSelection } }));

    expect(setSelection.mock.calls).toEqual(Platform.select({ android: [], ios: [[0, 2]] }));
});

test("a field error is announced with the field's label", async () => {
    renderer = await renderElement(<NumberField label="Shelf" value="-" error="Enter a number" />);

    expect(listAnnouncements()).toEqual(["Shelf: Enter a number"]);
});

test("an unchanged field error is not announced again on a keystroke", async () => {
    renderer = await renderElement(<NumberField label="Shelf" value="-" error="Enter a number" />);

    await act(async () =>
        renderer.update(<NumberField label="Shelf" value="--" error="Enter a number" />),
    );

    expect(listAnnouncements()).toHaveLength(1);
});
