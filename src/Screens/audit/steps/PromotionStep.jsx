import { useMemo } from "react";
import { Gift } from "react-native-feather";
import { describeDate, getCaptureDate } from "../../../../rules/dates.js";
import { AppText, Card, Column, EmptyState, QueryState, YesNo } from "../../../Components/index.js";
import AuditPhotoSlot from "../fields/AuditPhotoSlot.jsx";
import { listAuditCampaigns } from "../form/checklistItems.js";
import { useFormRow, useWizardStore } from "../wizardContext.js";
import RowCardList from "./RowCardList.jsx";

const CampaignCard = ({ campaign: { id, name, endDate } }) => {
    const { bindField } = useFormRow("promos", { id, name });
    return (
        <Card label={name}>
            <Column gap="none">
                <AppText variant="heading">{name}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {endDate ? `Runs until ${describeDate(endDate)}` : "No longer running"}
                </AppText>
            </Column>
            <YesNo
                inline
                clearable
                label="Visible"
                accessibilityLabel={`Visible: ${name}`}
                {...bindField("visible")}
            />
            <YesNo
                inline
                clearable
                label="POSM present"
                accessibilityLabel={`POSM present: ${name}`}
                hint="POSM: posters, shelf strips, stands"
                {...bindField("posm")}
            />
            <AuditPhotoSlot label="Promotion photo" {...bindField("photoKey")} />
        </Card>
    );
};

const PromotionStep = ({ campaigns }) => {
    const store = useWizardStore();
    const items = useMemo(() => {
        const { draft, form } = store.getState();
        return listAuditCampaigns({
            campaigns: campaigns.items,
            visitDate: getCaptureDate(draft.startedAt),
            rows: Object.values(form.promos),
        });
    }, [store, campaigns.items]);

    if (items.length === 0) {
        return (
            <QueryState query={campaigns}>
                {() => (
                    <EmptyState
                        icon={Gift}
                        title="No campaigns are running"
                        message="There is nothing to check here. Go on to the next step."
                    />
                )}
            </QueryState>
        );
    }
    return (
        <RowCardList
            rowIds={items.map(campaign => campaign.id)}
            renderRow={(_rowId, index) => <CampaignCard campaign={items[index]} />}
        />
    );
};

export default PromotionStep;
