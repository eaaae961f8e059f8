import { NAME_INPUT_PROPS } from "../../../Components/index.js";

export const NAME_FIELD = { name: "name", label: "Name", ...NAME_INPUT_PROPS };

export const ADDRESS_FIELD = {
    name: "address",
    label: "Address",
    placeholder: "Optional",
    multiline: true,
};
