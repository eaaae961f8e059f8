import { memo } from "react";
import { PieChart, Star, User } from "react-native-feather";
import { AUDIT_STATUS_LABELS } from "../../../rules/audit.js";
import { describeTimestamp } from "../../../rules/dates.js";
import { AppText, FlagPills, IconText, ListCard, Pill, Row } from "../../Components/index.js";
import { AUDIT_STATUS_TONES } from "./auditStatus.js";

const AuditCard = ({ audit, showsUserName, selected, onPress }) => {
    const tone = AUDIT_STATUS_TONES[audit.status];
    return (
        <ListCard
            title={audit.outletName}
            subtitle={[describeTimestamp(audit.startedAt), audit.distributorName]
                .filter(Boolean)
                .join(" · ")}
            tone={tone}
            selected={selected}
            onPress={() => onPress(audit)}
        >
            <Row wrap>
                <Pill label={AUDIT_STATUS_LABELS[audit.status]} tone={tone} />
                {audit.shelfShare !== null && (
                    <IconText
                        icon={PieChart}
                        variant="caption"
                    >{`${audit.shelfShare}% share`}</IconText>
                )}
                {audit.rating ? (
                    <IconText icon={Star} variant="caption">{`${audit.rating} of 5`}</IconText>
                ) : null}
                {showsUserName && (
                    <IconText icon={User} variant="caption">
                        {audit.userName}
                    </IconText>
                )}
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
