import { useNavigation } from "@react-navigation/native";
import {
    AlertTriangle,
    Flag,
    Grid as GridIcon,
    MapPin,
    Package,
    PieChart,
    Slash,
    Tag,
} from "react-native-feather";
import { describeInteger } from "../../../rules/numbers.js";
import { FigureCard, Grid } from "../../Components/index.js";
import { createCoverageLink, createFindingLink, createListLink } from "./reportLinks.js";

/** A null `percent` means that nothing was checked, which must not read as 0%. */
const describeRatio = (percent, count, totalCount, unit) =>
    percent === null
        ? { value: "—", caption: "Nothing checked" }
        : {
              value: `${percent}%`,
              caption: `${describeInteger(count)} of ${describeInteger(totalCount)} ${unit}`,
          };

const listFigures = (overview, filters) => {
    const { coverage, shelfShare, outOfStock, planogram, promotions, damages } = overview;
    return [
        {
            label: "Coverage",
            icon: MapPin,
            ...describeRatio(
                coverage.percent,
                coverage.visitedCount,
                coverage.outletCount,
                "outlets visited",
            ),
            link: createCoverageLink(filters),
        },
        {
            label: "Shelf share",
            icon: PieChart,
            tone: "indigo",
            ...describeRatio(
                shelfShare.percent,
                shelfShare.ourFacings,
                shelfShare.totalFacings,
                "facings are ours",
            ),
            link: ["AuditHistory", filters],
        },
        {
            label: "Planogram",
            icon: GridIcon,
            tone: "teal",
            ...describeRatio(
                planogram.percent,
                planogram.metCount,
                planogram.checkedCount,
                "checks met it",
            ),
            link: createFindingLink("Planogram not met", filters, "planogramMissed"),
        },
        {
            label: "Promotions",
            icon: Tag,
            tone: "violet",
            ...describeRatio(
                promotions.percent,
                promotions.visibleCount,
                promotions.checkedCount,
                "checks saw them",
            ),
            link: createFindingLink("Promotion not visible", filters, "promotionMissing"),
        },
        {
            label: "Out of stock",
            icon: Package,
            tone: "error",
            ...describeRatio(
                outOfStock.percent,
                outOfStock.outCount,
                outOfStock.checkedCount,
                "stock counts",
            ),
            link: createFindingLink("Out of stock", filters, "outOfStock"),
        },
        {
            label: "Units lost",
            icon: AlertTriangle,
            tone: "warning",
            value: describeInteger(damages.damagedQty + damages.expiredQty),
            caption: `${describeInteger(damages.damagedQty)} damaged, ${describeInteger(damages.expiredQty)} expired`,
            link: createListLink("Damaged and expired", filters, "damagedProducts"),
        },
        {
            label: "Flagged",
            icon: Flag,
            tone: "warning",
            value: describeInteger(overview.flaggedAuditCount),
            caption: `Audits to check, out of ${describeInteger(overview.auditCount)}`,
            link: createFindingLink("Flagged audits", filters, "flagged"),
        },
        {
            label: "No audit",
            icon: Slash,
            tone: "neutral",
            value: describeInteger(overview.missedVisitCount),
            caption: "Visits to a shop that was closed or refused",
            link: createListLink("Closed or refused", filters, "missedVisits"),
        },
    ];
};

const OverviewFigures = ({ overview, filters }) => {
    const navigation = useNavigation();
    return (
        <Grid minItemWidth={136}>
            {listFigures(overview, filters).map(({ link, ...figure }) => (
                <FigureCard
                    key={figure.label}
                    {...figure}
                    onPress={() => navigation.push(...link)}
                />
            ))}
        </Grid>
    );
};

export default OverviewFigures;
