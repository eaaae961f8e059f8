import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { TrendingUp } from "react-native-feather";
import { countDaysBetween } from "../../../rules/dates.js";
import { describeCount } from "../../../rules/numbers.js";
import { AppText, Section, ValueRow } from "../../Components/index.js";
import ShelfShareChart from "./ShelfShareChart.jsx";

const describePercent = percent => (percent === null ? "No audits" : `${percent}%`);

const ShelfShareSection = ({ shelfShare, filters }) => {
    const navigation = useNavigation();
    const { from, to } = filters;
    const action = { label: "Audits", onPress: () => navigation.push("AuditHistory", filters) };

    return (
        <Section
            card
            title="Shelf share over time"
            icon={TrendingUp}
            action={action}
            style={styles.card}
        >
            <AppText variant="caption" color="textSecondary">
                Our facings as a share of all facings counted each day.
            </AppText>
            {shelfShare.series.length > 1 && (
                <ShelfShareChart series={shelfShare.series} from={from} to={to} />
            )}
            <ValueRow label="These dates" value={describePercent(shelfShare.percent)} />
            <ValueRow
                label={`${describeCount(countDaysBetween(from, to) + 1, "day")} before`}
                value={describePercent(shelfShare.previousPercent)}
            />
        </Section>
    );
};

export default ShelfShareSection;

const styles = StyleSheet.create({
    card: { flexGrow: 1 },
});
