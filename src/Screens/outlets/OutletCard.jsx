import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { MapPin } from "react-native-feather";
import { AppText, IconText, ListCard, Pill, Row } from "../../Components/index.js";

const OutletCard = ({ outlet, distanceText, visitState }) => {
    const navigation = useNavigation();
    return (
        <ListCard
            title={outlet.name}
            subtitle={outlet.ownerName}
            tone={visitState?.tone}
            trailing={
                distanceText && (
                    <AppText variant="bodyStrong" color="brandText">
                        {distanceText}
                    </AppText>
                )
            }
            onPress={() => navigation.navigate("OutletDetail", { outletId: outlet.id })}
        >
            {outlet.address || visitState ? (
                <Row>
                    {visitState && <Pill {...visitState} />}
                    {outlet.address ? (
                        <IconText icon={MapPin} variant="caption" numberOfLines={1}>
                            {outlet.address}
                        </IconText>
                    ) : null}
                </Row>
            ) : null}
        </ListCard>
    );
};

export default memo(OutletCard);
