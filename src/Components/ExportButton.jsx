import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Download } from "react-native-feather";
import { shareExport } from "../Api/spreadsheets.js";
import { useDevice } from "../Device/DeviceContext.js";
import { useApi } from "../stores/session.js";
import AppText from "./content/AppText.jsx";
import Notice from "./content/Notice.jsx";
import Button from "./controls/Button.jsx";
import ChipGroup from "./controls/ChipGroup.jsx";
import Segmented from "./controls/Segmented.jsx";
import { useAnnouncement } from "./forms/useAnnouncement.js";
import HeaderButton from "./layout/HeaderButton.jsx";
import Sheet from "./overlays/Sheet.jsx";

const EXPORT_KINDS = {
    attendance: {
        label: "Attendance",
        description:
            "A row per person and day, as filtered here. The Excel file adds totals per person.",
    },
    audits: { label: "Audits", description: "A row per audit, as filtered here." },
    stock: { label: "Stock counts", description: "A row per product counted, as filtered here." },
    "missed-visits": {
        label: "Closed or refused",
        description: "A row per visit without an audit, as filtered here.",
    },
    outlets: {
        label: "Outlets",
        description: "Every outlet. Edit the file and import it again to change many at once.",
    },
    products: {
        label: "Products",
        description: "Every product. Edit the file and import it again to change many at once.",
    },
};

const FORMAT_OPTIONS = [
    { value: "xlsx", label: "Excel" },
    { value: "csv", label: "CSV" },
];

const describeExportError = error =>
    error.isOffline
        ? error.message
        : "The export failed. Check that this phone has free space, and try again in a moment.";

const ExportSheet = ({ kinds, filters, onClose }) => {
    const api = useApi();
    const { documents } = useDevice();
    const [kind, setKind] = useState(kinds[0]);
    const [format, setFormat] = useState("xlsx");

    const shareFile = () => shareExport(api, documents, { kind, format, filters });
    // The sheet stays open on success. iOS reports success while its share sheet is still being
    // dismissed, and unmounting a Modal during that transition can freeze the app.
    const { mutate, isPending, error } = useMutation({ mutationFn: shareFile });
    const errorMessage = error && describeExportError(error);
    useAnnouncement(errorMessage);

    return (
        <Sheet
            title="Export"
            onClose={onClose}
            footer={<Button label="Share file" icon={Download} busy={isPending} onPress={mutate} />}
        >
            {kinds.length > 1 && (
                <ChipGroup
                    label="Contents"
                    options={kinds.map(value => ({ value, label: EXPORT_KINDS[value].label }))}
                    value={kind}
                    onChange={setKind}
                />
            )}
            <AppText color="textSecondary">{EXPORT_KINDS[kind].description}</AppText>
            <Segmented
                label="Format"
                options={FORMAT_OPTIONS}
                value={format}
                onChange={setFormat}
            />
            {errorMessage && <Notice tone="error" message={errorMessage} />}
        </Sheet>
    );
};

/** A header action that exports one of `kinds` under the list's `filters`. */
const ExportButton = ({ kinds, filters }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <HeaderButton icon={Download} label="Export" onPress={() => setIsOpen(true)} />
            {isOpen && (
                <ExportSheet kinds={kinds} filters={filters} onClose={() => setIsOpen(false)} />
            )}
        </>
    );
};

export default ExportButton;
