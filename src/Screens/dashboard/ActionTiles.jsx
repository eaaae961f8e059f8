import { useNavigation } from "@react-navigation/native";
import {
    BarChart2,
    Calendar,
    CheckSquare,
    Clipboard,
    Settings,
    ShoppingBag,
    Truck,
    UploadCloud,
    Users,
} from "react-native-feather";
import { ActionTile, Grid, Section } from "../../Components/index.js";

const SUPERVISOR_TILES = [
    { screenName: "Team", label: "Team", icon: Users, tone: "brand" },
    { screenName: "Overview", label: "Overview", icon: BarChart2, tone: "teal" },
    { screenName: "Setup", label: "Setup", icon: Settings, tone: "violet" },
];

const QUICK_ACTION_TILES = [
    { screenName: "Outlets", label: "Outlets", icon: ShoppingBag, tone: "indigo" },
    { screenName: "Distributors", label: "Distributors", icon: Truck, tone: "teal" },
    { screenName: "FollowUps", label: "Follow-ups", icon: CheckSquare, tone: "warning" },
    { screenName: "AuditHistory", label: "Audit History", icon: Clipboard, tone: "brand" },
    {
        screenName: "AttendanceHistory",
        label: "Attendance History",
        icon: Calendar,
        tone: "violet",
    },
    { screenName: "Uploads", label: "Uploads", icon: UploadCloud, tone: "success" },
];

const TileSection = ({ title, tiles }) => {
    const navigation = useNavigation();
    return (
        <Section card title={title}>
            <Grid minItemWidth={78} maxColumnCount={3}>
                {tiles.map(({ screenName, ...tile }) => (
                    <ActionTile
                        key={screenName}
                        {...tile}
                        onPress={() => navigation.navigate(screenName)}
                    />
                ))}
            </Grid>
        </Section>
    );
};

export const SupervisorActions = () => <TileSection title="Your team" tiles={SUPERVISOR_TILES} />;

export const QuickActions = () => <TileSection title="Quick actions" tiles={QUICK_ACTION_TILES} />;
