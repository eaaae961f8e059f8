import { AlertCircle, AlertTriangle, CheckCircle, Info } from "react-native-feather";

const TONE_ICONS = { success: CheckCircle, warning: AlertTriangle, error: AlertCircle };

export const getToneIcon = tone => TONE_ICONS[tone] ?? Info;
