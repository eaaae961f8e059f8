import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Calendar, Clipboard, MapPin, Smartphone } from "react-native-feather";
import {
    AppText,
    Button,
    ButtonRow,
    Column,
    FlagPills,
    IconText,
    ListCard,
    Pill,
    ProgressBar,
} from "../../Components/index.js";
import { useNow } from "../../stores/today.js";
import {
    describeLastContact,
    describeLastSeen,
    describeProgress,
    describeWorkingTimes,
    MEMBER_STATUSES,
} from "./memberText.js";

const HISTORY_LINKS = [
    { label: "Attendance", icon: Calendar, routeName: "AttendanceHistory" },
    { label: "Audits", icon: Clipboard, routeName: "AuditHistory" },
];

const MemberCard = ({ member }) => {
    const navigation = useNavigation();
    const now = useNow();
    const { userId, name, dayId, plannedCount, plannedVisitedCount, lastSeen } = member;
    const { label, tone } = MEMBER_STATUSES[member.status];

    return (
        <ListCard
            title={name}
            subtitle={describeWorkingTimes(member)}
            tone={tone}
            trailing={<Pill dot label={label} tone={tone} />}
            onPress={dayId ? () => navigation.navigate("AttendanceDay", { dayId }) : undefined}
            footer={
                <ButtonRow>
                    {HISTORY_LINKS.map(link => (
                        <Button
                            key={link.routeName}
                            compact
                            variant="text"
                            icon={link.icon}
                            label={link.label}
                            accessibilityLabel={`${link.label} of ${name}`}
                            onPress={() => navigation.navigate(link.routeName, { userId })}
                        />
                    ))}
                </ButtonRow>
            }
        >
            <Column gap="xs">
                <AppText variant="label">{describeProgress(member)}</AppText>
                {plannedCount > 0 && (
                    <ProgressBar
                        tone="success"
                        label={`Plan of ${name}`}
                        value={plannedVisitedCount / plannedCount}
                    />
                )}
            </Column>
            <Column gap="xs">
                {lastSeen && (
                    <IconText icon={MapPin} variant="caption">
                        {describeLastSeen(lastSeen)}
                    </IconText>
                )}
                <IconText icon={Smartphone} variant="caption">
                    {describeLastContact(member, now)}
                </IconText>
            </Column>
            <FlagPills flags={member.flags} />
        </ListCard>
    );
};

export default memo(MemberCard);
