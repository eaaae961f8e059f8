import { useNavigation } from "@react-navigation/native";
import { Bell, Clock, DollarSign, Package, Search, TrendingDown } from "react-native-feather";
import { describeInteger } from "../../../rules/numbers.js";
import { Grid, StoredListPicker } from "../../Components/index.js";
import { useList } from "../../stores/lists.js";
import { createStockOutLink } from "./reportLinks.js";
import ReportSection from "./ReportSection.jsx";
import ShelfShareSection from "./ShelfShareSection.jsx";

const MIN_SECTION_WIDTH = 320;

const OverviewSections = ({ overview, filters }) => {
    const navigation = useNavigation();
    const { overdueFollowUps } = overview;
    const products = useList("products");
    const openStockOuts = productId =>
        navigation.push(
            ...createStockOutLink(filters, {
                productId,
                productName: products.byId.get(productId).name,
            }),
        );

    return (
        <Grid minItemWidth={MIN_SECTION_WIDTH} maxColumnCount={2} gap="md">
            <ReportSection
                title="Most often out"
                icon={Package}
                listName="outOfStockProducts"
                items={overview.outOfStock.items}
                filters={filters}
            >
                <StoredListPicker
                    compact
                    hideLabel
                    listName="products"
                    label="Product"
                    placeholder="Which shops are out of…"
                    icon={Search}
                    onChange={openStockOuts}
                />
            </ReportSection>
            <ShelfShareSection shelfShare={overview.shelfShare} filters={filters} />
            <ReportSection
                title="Where share fell"
                icon={TrendingDown}
                listName="shelfShareDrops"
                items={overview.shelfShareDrops.items}
                filters={filters}
            />
            <ReportSection
                title={`Overdue follow-ups (${describeInteger(overdueFollowUps.count)})`}
                icon={Bell}
                listName="overdueFollowUps"
                items={overdueFollowUps.items}
                filters={{ ...filters, dueBy: overdueFollowUps.dueBy }}
            />
            <ReportSection
                title="Longest not visited"
                icon={Clock}
                listName="outlets"
                items={overview.longestUnvisited.items}
                filters={filters}
            />
            <ReportSection
                title="Competitor prices"
                icon={DollarSign}
                listName="competitorPrices"
                items={overview.competitorPrices.items}
                filters={filters}
            />
        </Grid>
    );
};

export default OverviewSections;
