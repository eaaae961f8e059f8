import { FileText } from "react-native-feather";
import { IMPORT_ENCODINGS } from "../../../rules/imports.js";
import {
    AppText,
    Button,
    Card,
    Column,
    IconBadge,
    PickerField,
    Row,
} from "../../Components/index.js";

const ENCODING_OPTIONS = Object.entries(IMPORT_ENCODINGS).map(([value, label]) => ({
    value,
    label,
}));

const ImportFileCard = ({ preview, onChooseFile, onEncodingChange }) => {
    const { file, encoding } = preview.variables;
    const sheetName = preview.data?.sheetName;

    return (
        <Card>
            <Row gap="ms">
                <IconBadge icon={FileText} tone="brand" />
                <Column flex gap="none">
                    <AppText variant="bodyStrong" numberOfLines={2}>
                        {file.name}
                    </AppText>
                    {sheetName ? (
                        <AppText variant="caption" color="textSecondary">
                            Sheet: {sheetName}
                        </AppText>
                    ) : null}
                </Column>
                <Button compact variant="text" label="Replace" onPress={onChooseFile} />
            </Row>
            {(preview.error?.code === "encoding" || encoding !== "utf-8") && (
                <PickerField
                    label="Encoding"
                    hint="Check that names with accents read correctly before you import."
                    options={ENCODING_OPTIONS}
                    value={encoding}
                    onChange={onEncodingChange}
                />
            )}
        </Card>
    );
};

export default ImportFileCard;
