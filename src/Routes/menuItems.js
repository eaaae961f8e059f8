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

export const FIELD_MENU_ITEMS = [
    { screen: "Dashboard", label: "Dashboard", icon: Home, tone: "brand" },
    { screen: "Plan", label: "Today's Plan", icon: Navigation, tone: "teal" },
    { screen: "Outlets", label: "Outlets", icon: ShoppingBag, tone: "indigo" },
    { screen: "Distributors", label: "Distributors", icon: Truck, tone: "warning" },
    { screen: "FollowUps", label: "Follow-ups", icon: CheckSquare, tone: "teal" },
    { screen: "AuditHistory", label: "Audit History", icon: Clipboard, tone: "violet" },
    { screen: "AttendanceHistory", label: "Attendance History", icon: Calendar, tone: "brand" },
    { screen: "Uploads", label: "Uploads", icon: UploadCloud, tone: "indigo" },
];

export const SUPERVISOR_MENU_ITEMS = [
    { screen: "Team", label: "Team", icon: Users, tone: "teal" },
    { screen: "Overview", label: "Overview", icon: BarChart2, tone: "violet" },
    { screen: "Setup", label: "Setup", icon: Settings, tone: "neutral" },
];
