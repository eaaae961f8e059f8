import { memo } from "react";
import { AUDIT_STATUS_LABELS } from "../../../rules/audit.js";
import { describeTimestamp } from "../../../rules/dates.js";
import { joinDetails } from "../../../rules/text.js";
import { AppText, FlagPills, ListCard, Pill, Row } from "../../Components/index.js";
import { AUDIT_STATUS_TONES } from "./auditStatus.js";

const AuditCard = ({ audit, showsUserName, selected, onPress }) => {
    const { status, shelfShare, rating } = audit;
    const tone = AUDIT_STATUS_TONES[status];
    return (
        <ListCard
            title={audit.outletName}
            subtitle={joinDetails(
                describeTimestamp(audit.startedAt),
                showsUserName && audit.userName,
                audit.distributorName,
            )}
            tone={tone}
            selected={selected}
            onPress={() => onPress(audit)}
        >
            <Row wrap>
                <Pill label={AUDIT_STATUS_LABELS[status]} tone={tone} />
                <AppText variant="caption">
                    {status === "draft"
                        ? "Tap to finish it"
                        : joinDetails(`${shelfShare}% share`, rating && `Rated ${rating} of 5`)}
                </AppText>
            </Row>
            <FlagPills flags={audit.flags} />
            {audit.error && (
                <AppText variant="caption" color="error">
                    {audit.error.message}
                </AppText>
            )}
        </ListCard>
    );
};

export default memo(AuditCard);
