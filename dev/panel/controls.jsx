import { changeSettings } from "../device/settings.js";
import { useSettings } from "./hooks.js";

export const PanelSection = ({ title, children }) => (
    <section aria-label={title}>
        <h2>{title}</h2>
        {children}
    </section>
);

export const SwitchRow = ({ label, isChecked, onChange }) => (
    <label className="row">
        {label}
        <input
            type="checkbox"
            role="switch"
            checked={isChecked}
            onChange={event => onChange(event.target.checked)}
        />
    </label>
);

export const SettingSwitch = ({ label, name }) => (
    <SwitchRow
        label={label}
        isChecked={useSettings()[name]}
        onChange={isChecked => changeSettings({ [name]: isChecked })}
    />
);

export const OptionGroup = ({ label, options, value, onChange }) => (
    <div className="row" role="group" aria-label={label}>
        {label}
        <div className="options">
            {options.map(option => (
                <button
                    key={option.label}
                    aria-pressed={option.value === value}
                    onClick={() => onChange(option.value)}
                >
                    {option.label}
                </button>
            ))}
        </div>
    </div>
);
