import { Download, FileText } from "react-native-feather";
import { IMPORT_KINDS } from "../../../rules/imports.js";
import { shareExport } from "../../Api/spreadsheets.js";
import {
    AppText,
    Button,
    Card,
    Column,
    IconBadge,
    Pill,
    Row,
    Section,
} from "../../Components/index.js";
import { useDevice } from "../../Device/DeviceContext.js";
import { useApi } from "../../stores/session.js";

const MATCHING_NOTES = {
    outlets:
        "A row updates the outlet with the same code or, without a code, the same name and address.",
    products: "A row updates the product with the same SKU.",
    distributors: "A row updates the distributor with the same code.",
};

const ImportIntro = ({ kind }) => {
    const api = useApi();
    const { documents } = useDevice();
    const fields = Object.entries(IMPORT_KINDS[kind].fields).filter(([field]) => field !== "id");

    return (
        <>
            <Card>
                <Row gap="ms" align="flex-start">
                    <IconBadge icon={FileText} tone="brand" />
                    <Column flex gap="xs">
                        <AppText variant="heading">Use the list you already have</AppText>
                        <AppText color="textSecondary">
                            Choose an Excel or CSV file. You see what will change before anything is
                            saved.
                        </AppText>
                    </Column>
                </Row>
            </Card>
            <Section card title="Columns it can read">
                <Row wrap>
                    {fields.map(([field, { label, required }]) => (
                        <Pill
                            key={field}
                            label={required ? `${label} (required)` : label}
                            tone={required ? "brand" : "neutral"}
                        />
                    ))}
                </Row>
                <AppText color="textSecondary">
                    {MATCHING_NOTES[kind]} Columns that your file lacks stay as they are.
                </AppText>
                <Button
                    variant="secondary"
                    icon={Download}
                    label="Save a template"
                    onPress={() =>
                        shareExport(api, documents, { kind: `${kind}-template`, format: "xlsx" })
                    }
                />
            </Section>
        </>
    );
};

export default ImportIntro;
