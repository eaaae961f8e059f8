import { useEffect, useRef } from "react";
import { createPortal } from "react-dom";
import { toLocalDate } from "../../rules/dates.js";
import { clock } from "./clock.js";

// React events bubble through a portal to the pressable that rendered the picker.
const stopPropagation = event => event.stopPropagation();

const DatePicker = ({ value, minimumDate, maximumDate, onConfirm, onCancel }) => {
    const dialogRef = useRef(null);

    useEffect(() => dialogRef.current.showModal(), []);

    const handleSubmit = event => {
        event.preventDefault();
        onConfirm(new FormData(event.target).get("date"));
    };

    return createPortal(
        <dialog
            ref={dialogRef}
            className="date-picker"
            aria-label="Date picker"
            onCancel={onCancel}
            onClick={stopPropagation}
        >
            <form onSubmit={handleSubmit}>
                <label>
                    Select date
                    <input
                        name="date"
                        type="date"
                        required
                        defaultValue={value ?? toLocalDate(clock.getNow())}
                        min={minimumDate}
                        max={maximumDate}
                    />
                </label>
                <button type="button" onClick={onCancel}>
                    Cancel
                </button>
                <button type="submit">OK</button>
            </form>
        </dialog>,
        document.body,
    );
};

export default DatePicker;
