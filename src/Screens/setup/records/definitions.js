// What differs between the territory resources; the list and the form are shared.
import { Award, Crosshair, Package, Truck, UserCheck } from "react-native-feather";
import { isCampaignActive, territorySchemas } from "../../../../rules/territory.js";
import { joinDetails } from "../../../../rules/text.js";
import {
    CODE_INPUT_PROPS,
    DateField,
    describeRange,
    NAME_INPUT_PROPS,
    Segmented,
    StoredListPicker,
} from "../../../Components/index.js";
import { outletDefinition } from "../outlets/outletDefinition.js";
import { ADDRESS_FIELD, NAME_FIELD } from "./definitionParts.js";

const PHONE_FIELD = { name: "phone", label: "Phone", placeholder: "Optional", inputMode: "tel" };

const getCampaignStatus = (campaign, { today }) => {
    if (isCampaignActive(campaign, today)) {
        return { label: "Running", tone: "success" };
    }
    return campaign.startDate > today ? { label: "Upcoming", tone: "brand" } : { label: "Ended" };
};

const DEFINITIONS = {
    outlets: outletDefinition,
    products: {
        title: "Products",
        noun: "product",
        icon: Package,
        tone: "warning",
        purpose: "What reps count on the shelf.",
        canImport: true,
        canExport: true,
        getSearchValues: product => [product.name, product.sku],
        getSubtitle: product => product.sku,
        getStatus: product => (product.ours ? null : { label: "Competitor's" }),
        describeDeletion: () => "It will not appear in new audits. Past audits keep its counts.",
        fields: [
            NAME_FIELD,
            { name: "sku", label: "SKU", hint: "Different for each product.", ...CODE_INPUT_PROPS },
            {
                name: "ours",
                label: "Whose product",
                initialValue: true,
                component: Segmented,
                options: [
                    { value: true, label: "Ours" },
                    { value: false, label: "Competitor's" },
                ],
            },
        ],
    },
    distributors: {
        title: "Distributors",
        noun: "distributor",
        icon: Truck,
        tone: "teal",
        purpose: "Who supplies your outlets.",
        canImport: true,
        getSearchValues: distributor => [distributor.name, distributor.code],
        getSubtitle: ({ code, contactName, phone }) => joinDetails(code, contactName, phone),
        describeDeletion: () =>
            "Its SRs will be deleted too. Its outlets stay, without a distributor. Past audits are kept.",
        fields: [
            NAME_FIELD,
            {
                name: "code",
                label: "Code",
                hint: "Different for each distributor.",
                ...CODE_INPUT_PROPS,
            },
            {
                name: "contactName",
                label: "Contact person",
                placeholder: "Optional",
                ...NAME_INPUT_PROPS,
            },
            PHONE_FIELD,
            ADDRESS_FIELD,
        ],
    },
    srs: {
        title: "SRs",
        noun: "SR",
        icon: UserCheck,
        tone: "brand",
        purpose: "Your distributors' sales representatives.",
        getSearchValues: sr => [sr.name, sr.phone],
        getSubtitle: (sr, { distributorsById }) =>
            joinDetails(distributorsById.get(sr.distributorId)?.name, sr.phone),
        describeDeletion: () => "Reps will no longer see this SR under the distributor.",
        fields: [
            {
                name: "distributorId",
                label: "Distributor",
                initialValue: null,
                component: StoredListPicker,
                listName: "distributors",
            },
            NAME_FIELD,
            PHONE_FIELD,
        ],
    },
    campaigns: {
        title: "Campaigns",
        noun: "campaign",
        icon: Award,
        tone: "violet",
        purpose: "Promotions that reps check.",
        getSubtitle: ({ startDate, endDate }) => describeRange({ from: startDate, to: endDate }),
        getStatus: getCampaignStatus,
        describeDeletion: () => "It will not appear in new audits. Past audits keep their answers.",
        fields: [
            NAME_FIELD,
            { name: "startDate", label: "Start date", component: DateField },
            { name: "endDate", label: "End date", component: DateField },
        ],
    },
    competitors: {
        title: "Competitors",
        noun: "competitor",
        icon: Crosshair,
        tone: "error",
        purpose: "Brands whose prices reps note.",
        describeDeletion: () =>
            "It will no longer be offered in audits. Past audits keep its name.",
        fields: [NAME_FIELD],
    },
};

const DEFAULTS = {
    getSearchValues: record => [record.name],
    getSubtitle: () => null,
    getStatus: () => null,
    toFormValues: record => record,
    isArchivedOnDelete: () => false,
};

export const RESOURCES = Object.keys(DEFINITIONS);

export const getDefinition = resource => ({
    ...DEFAULTS,
    resource,
    schema: territorySchemas[resource],
    ...DEFINITIONS[resource],
});
