import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Clock } from "react-native-feather";
import { describeDistance } from "../../../rules/geo.js";
import { AppText, ListCard, Pill, Row } from "../../Components/index.js";
import StopNumber from "./StopNumber.jsx";

/** `legMeters` is the distance from the previous stop, or null. */
const StopCard = ({ stop, legMeters, visitState, isNext, hasDueFollowUp }) => {
    const navigation = useNavigation();
    const { id, number, outlet } = stop;

    return (
        <ListCard
            title={outlet.name}
            subtitle={outlet.address}
            tone={visitState?.tone}
            leading={<StopNumber number={number} tone={visitState?.tone} />}
            trailing={
                legMeters !== null && (
                    <AppText variant="caption" color="textSecondary">
                        {`+${describeDistance(legMeters)}`}
                    </AppText>
                )
            }
            onPress={() => navigation.navigate("OutletDetail", { outletId: id })}
        >
            {(visitState || isNext || hasDueFollowUp) && (
                <Row wrap gap="xs">
                    {isNext && <Pill dot tone="brand" label="Next stop" />}
                    {visitState && <Pill {...visitState} />}
                    {hasDueFollowUp && <Pill tone="warning" icon={Clock} label="Follow-up due" />}
                </Row>
            )}
        </ListCard>
    );
};

export default memo(StopCard);
