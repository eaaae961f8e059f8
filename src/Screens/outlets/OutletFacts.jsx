import { useNavigation } from "@react-navigation/native";
import { describeDate } from "../../../rules/dates.js";
import { describeWeekdays } from "../../../rules/territory.js";
import { Section, ValueRow } from "../../Components/index.js";
import { useLastVisit } from "../../stores/audits.js";
import { useList } from "../../stores/lists.js";

const OutletFacts = ({ outlet }) => {
    const navigation = useNavigation();
    const distributor = useList("distributors").byId.get(outlet.distributorId);
    // The rep's own last visit may still be queued, and so be newer than the server's date.
    const { lastVisit } = useLastVisit(outlet.id);
    const lastAuditDate = [outlet.lastAuditDate, lastVisit?.date].filter(Boolean).sort().pop();
    const openAudits = () => navigation.navigate("AuditHistory", { outletId: outlet.id });

    return (
        <Section card title="Details" action={{ label: "Past audits", onPress: openAudits }}>
            <ValueRow label="Owner" value={outlet.ownerName} />
            <ValueRow label="Phone" value={outlet.ownerPhone} />
            <ValueRow
                label="Last audit"
                value={lastAuditDate ? describeDate(lastAuditDate) : "None yet"}
            />
            <ValueRow
                label="Visit days"
                value={describeWeekdays(outlet.visitWeekdays) || "Not planned"}
            />
            {distributor && <ValueRow label="Distributor" value={distributor.name} />}
            {outlet.code ? <ValueRow label="Code" value={outlet.code} /> : null}
        </Section>
    );
};

export default OutletFacts;
