import { useNavigation } from "@react-navigation/native";
import { ShoppingBag } from "react-native-feather";
import { isSupervisor } from "../../../rules/accounts.js";
import { EmptyState } from "../../Components/index.js";
import { useUser } from "../../stores/session.js";

const NoOutletsState = () => {
    const navigation = useNavigation();
    const guidance = isSupervisor(useUser())
        ? {
              message: "Add or import outlets in Setup, then assign them.",
              action: { label: "Open Setup", onPress: () => navigation.navigate("Setup") },
          }
        : { message: "They appear here once your supervisor assigns them to you." };

    return <EmptyState icon={ShoppingBag} title="No outlets assigned yet" {...guidance} />;
};

export default NoOutletsState;
