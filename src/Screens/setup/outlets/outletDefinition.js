import { ShoppingBag } from "react-native-feather";
import { z } from "zod";
import { parseCoordinatePair } from "../../../../rules/coordinates.js";
import { addFieldError } from "../../../../rules/fields.js";
import { hasPosition } from "../../../../rules/geo.js";
import { territorySchemas } from "../../../../rules/territory.js";
import { CODE_INPUT_PROPS, NAME_INPUT_PROPS, StoredListPicker } from "../../../Components/index.js";
import { ADDRESS_FIELD, NAME_FIELD } from "../records/definitionParts.js";
import AssigneePicker from "./AssigneePicker.jsx";
import PositionField from "./PositionField.jsx";
import WeekdayField from "./WeekdayField.jsx";

const positionField = z.string().transform((text, context) => {
    const { error, ...position } = parseCoordinatePair(text);
    if (error) {
        addFieldError(context, [], error);
    }
    return position;
});

// The form holds the position as one text, which becomes the outlet's `lat` and `lng`.
const outletFormSchema = territorySchemas.outlets
    .and(z.object({ position: positionField }))
    .transform(({ position, ...outlet }) => ({ ...outlet, ...position }));

const hasAudits = outlet => Boolean(outlet.lastAuditDate);

export const outletDefinition = {
    title: "Outlets",
    noun: "outlet",
    icon: ShoppingBag,
    tone: "indigo",
    purpose: "The shops that reps visit.",
    canImport: true,
    schema: outletFormSchema,
    getSearchValues: outlet => [outlet.name, outlet.code, outlet.address],
    toFormValues: outlet => ({
        ...outlet,
        position: hasPosition(outlet) ? `${outlet.lat}, ${outlet.lng}` : "",
    }),
    isArchivedOnDelete: hasAudits,
    describeDeletion: outlet =>
        hasAudits(outlet)
            ? "This outlet has audits, so it will be archived. It leaves every list and plan, and its audits stay in the history."
            : "It leaves every list and plan. This cannot be undone.",
    fields: [
        NAME_FIELD,
        { name: "code", label: "Code", placeholder: "Optional", ...CODE_INPUT_PROPS },
        { name: "ownerName", label: "Owner", placeholder: "Optional", ...NAME_INPUT_PROPS },
        { name: "ownerPhone", label: "Owner's phone", placeholder: "Optional", inputMode: "tel" },
        ADDRESS_FIELD,
        {
            name: "distributorId",
            label: "Distributor",
            initialValue: null,
            component: StoredListPicker,
            listName: "distributors",
            clearLabel: "No distributor",
        },
        {
            name: "assignedUserId",
            label: "Assigned to",
            initialValue: null,
            component: AssigneePicker,
        },
        {
            name: "visitWeekdays",
            label: "Visit days",
            initialValue: [],
            component: WeekdayField,
            hint: "The outlet is in its rep's plan on these days.",
        },
        { name: "position", label: "Coordinates", component: PositionField },
    ],
};
