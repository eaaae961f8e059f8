import { StyleSheet } from "react-native";
import { CheckCircle, UploadCloud } from "react-native-feather";
import { describeCount } from "../../../rules/numbers.js";
import {
    AppText,
    Button,
    Column,
    EmptyState,
    List,
    Notice,
    Screen,
    showToast,
} from "../../Components/index.js";
import { spacing } from "../../Config/theme.js";
import { useDrafts } from "../../stores/audits.js";
import { useUploads } from "../../stores/uploads.js";
import DraftCard from "./DraftCard.jsx";
import UploadCard from "./UploadCard.jsx";

const SECTIONS = {
    failed: { title: "Needs your attention", hint: "These are not sent again until you decide." },
    queued: {
        title: "Waiting to send",
        hint: "Safe on this phone. Sent while the app is open.",
    },
    draft: {
        title: "Drafts",
        hint: "Tap one to finish it. A draft is not sent until you submit it.",
    },
};

const buildSectionRows = (name, rows) =>
    rows.length > 0 ? [{ id: name, type: "heading", count: rows.length }, ...rows] : [];

const buildRows = (uploads, drafts) => {
    const buildUploadRows = uploadState =>
        uploads
            .filter(upload => upload.uploadState === uploadState)
            .map(upload => ({ id: upload.key, type: "upload", upload }));
    return [
        ...buildSectionRows("failed", buildUploadRows("failed")),
        ...buildSectionRows("queued", buildUploadRows("queued")),
        ...buildSectionRows(
            "draft",
            drafts.map(draft => ({ id: draft.id, type: "draft", draft })),
        ),
    ];
};

const getRowType = row => row.type;

const renderRow = ({ item: row }) => {
    if (row.type === "upload") {
        return <UploadCard upload={row.upload} />;
    }
    if (row.type === "draft") {
        return <DraftCard draft={row.draft} />;
    }
    const { title, hint } = SECTIONS[row.id];
    return (
        <Column gap="xxs" style={styles.heading}>
            <AppText heading variant="heading">{`${title} (${row.count})`}</AppText>
            <AppText variant="caption" color="textSecondary">
                {hint}
            </AppText>
        </Column>
    );
};

const Uploads = () => {
    const { items, unreadableCount, sendNow } = useUploads();
    const drafts = useDrafts();
    const hasQueuedUploads = items.some(upload => upload.uploadState === "queued");

    // Without signal the attempt fails at once and the cards look unchanged.
    const handleSendNow = () => {
        sendNow();
        showToast("Trying to send now.", { tone: "brand" });
    };

    return (
        <Screen
            title="Uploads"
            scroll={false}
            footer={
                hasQueuedUploads && (
                    <Button label="Send now" icon={UploadCloud} onPress={handleSendNow} />
                )
            }
        >
            <List
                data={buildRows(items, drafts)}
                renderItem={renderRow}
                getItemType={getRowType}
                header={
                    unreadableCount > 0 && (
                        <Notice
                            tone="error"
                            title={`${describeCount(unreadableCount, "saved record")} cannot be read`}
                            message="Nothing was deleted. Tell your supervisor, and do not uninstall the app."
                        />
                    )
                }
                empty={
                    unreadableCount === 0 && (
                        <EmptyState
                            icon={CheckCircle}
                            tone="success"
                            title="Everything is sent"
                            message="Work that you capture without signal waits here until it reaches the server."
                        />
                    )
                }
            />
        </Screen>
    );
};

export default Uploads;

const styles = StyleSheet.create({
    heading: { paddingTop: spacing.sm },
});
