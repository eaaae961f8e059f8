import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Clipboard, Edit3 } from "react-native-feather";
import { Button } from "../../Components/index.js";
import { useDrafts } from "../../stores/audits.js";
import { useTodayAttendance } from "../../stores/today.js";
import OpenDayNotice from "../capture/OpenDayNotice.jsx";

const VisitActions = ({ outletId }) => {
    const navigation = useNavigation();
    const { isOpen } = useTodayAttendance();
    const hasDraft = useDrafts().some(draft => draft.outletId === outletId);
    const [wasBlocked, setWasBlocked] = useState(false);

    const startVisit = screenName =>
        isOpen ? navigation.navigate(screenName, { outletId }) : setWasBlocked(true);

    return (
        <>
            {wasBlocked && !isOpen && <OpenDayNotice />}
            {hasDraft ? (
                <Button
                    icon={Edit3}
                    label="Resume Draft"
                    onPress={() => navigation.navigate("AuditWizard", { outletId })}
                />
            ) : (
                <Button
                    icon={Clipboard}
                    label="Start Audit"
                    onPress={() => startVisit("AuditWizard")}
                />
            )}
            <Button
                compact
                variant="text"
                label="Shop closed or refused"
                onPress={() => startVisit("MissedVisit")}
            />
        </>
    );
};

export default VisitActions;
