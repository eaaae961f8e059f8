import { useNavigation } from "@react-navigation/native";
import { ActionTile, Grid, Section } from "../../Components/index.js";
import { FIELD_MENU_ITEMS, SUPERVISOR_MENU_ITEMS } from "../../Routes/menuItems.js";

// The plan has a card of its own on the Dashboard.
const QUICK_ACTION_ITEMS = FIELD_MENU_ITEMS.filter(item => item.screen !== "Plan");

const TileSection = ({ title, items }) => {
    const navigation = useNavigation();
    return (
        <Section card title={title}>
            <Grid minItemWidth={78} maxColumnCount={3}>
                {items.map(({ screen, ...tile }) => (
                    <ActionTile
                        key={screen}
                        {...tile}
                        onPress={() => navigation.navigate(screen)}
                    />
                ))}
            </Grid>
        </Section>
    );
};

export const SupervisorActions = () => (
    <TileSection title="Your team" items={SUPERVISOR_MENU_ITEMS} />
);

export const QuickActions = () => <TileSection title="Quick actions" items={QUICK_ACTION_ITEMS} />;
