import {
    BarChart2,
    Calendar,
    CheckSquare,
    Clipboard,
    Home,
    Navigation,
    Settings,
    ShoppingBag,
    Truck,
    UploadCloud,
    Users,
} from "react-native-feather";

export const DASHBOARD_MENU_ITEM = {
    screen: "Dashboard",
    label: "Dashboard",
    icon: Home,
    tone: "brand",
};

export const FIELD_MENU_ITEMS = [
    { screen: "Plan", label: "Today's Plan", icon: Navigation, tone: "success" },
    { screen: "Outlets", label: "Outlets", icon: ShoppingBag, tone: "indigo" },
    { screen: "Distributors", label: "Distributors", icon: Truck, tone: "teal" },
    { screen: "FollowUps", label: "Follow-ups", icon: CheckSquare, tone: "warning" },
    { screen: "AuditHistory", label: "Audit History", icon: Clipboard, tone: "brand" },
    { screen: "AttendanceHistory", label: "Attendance History", icon: Calendar, tone: "violet" },
    { screen: "Uploads", label: "Uploads", icon: UploadCloud, tone: "success" },
];

export const SUPERVISOR_MENU_ITEMS = [
    { screen: "Team", label: "Team", icon: Users, tone: "brand" },
    { screen: "Overview", label: "Overview", icon: BarChart2, tone: "teal" },
    { screen: "Setup", label: "Setup", icon: Settings, tone: "violet" },
];
