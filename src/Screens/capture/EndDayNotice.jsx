import { useNavigation } from "@react-navigation/native";
import { describeTimestamp } from "../../../rules/dates.js";
import { describeCount } from "../../../rules/numbers.js";
import { AppText, ListCard, Notice, Section } from "../../Components/index.js";
import { useDrafts } from "../../stores/audits.js";

const EndDayNotice = () => {
    const navigation = useNavigation();
    const drafts = useDrafts();

    return (
        <>
            <Notice
                tone="warning"
                title="End Day is final"
                message="You cannot reopen the day or start another visit until tomorrow."
            />
            {drafts.length > 0 && (
                <Section title={describeCount(drafts.length, "unfinished audit")}>
                    <AppText color="textSecondary">
                        A draft is not sent until you submit it.
                    </AppText>
                    {drafts.map(({ id, outletName, startedAt }) => (
                        <ListCard
                            key={id}
                            tone="warning"
                            title={outletName}
                            subtitle={`Started ${describeTimestamp(startedAt)}`}
                            onPress={() => navigation.navigate("AuditWizard", { auditId: id })}
                        />
                    ))}
                </Section>
            )}
        </>
    );
};

export default EndDayNotice;
