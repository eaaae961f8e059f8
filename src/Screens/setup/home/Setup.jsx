import { Users } from "react-native-feather";
import { Card, QueryState, Screen } from "../../../Components/index.js";
import { useList } from "../../../stores/lists.js";
import { getDefinition, RESOURCES } from "../records/definitions.js";
import FirstSteps from "./FirstSteps.jsx";
import SetupLink from "./SetupLink.jsx";

const PEOPLE = {
    resource: "users",
    title: "People",
    purpose: "Your reps and supervisors.",
    icon: Users,
    tone: "brand",
};

const Setup = ({ navigation }) => {
    const users = useList("users");
    const openList = resource =>
        resource === "outlets"
            ? navigation.navigate("SetupOutlets")
            : navigation.navigate("SetupList", { resource });

    return (
        <Screen title="Setup" onRefresh={users.refresh}>
            <QueryState query={users}>
                {() => (
                    <>
                        <FirstSteps />
                        <Card padded={false}>
                            <SetupLink
                                definition={PEOPLE}
                                onPress={() => navigation.navigate("People")}
                            />
                            {RESOURCES.map(resource => (
                                <SetupLink
                                    key={resource}
                                    definition={getDefinition(resource)}
                                    onPress={() => openList(resource)}
                                />
                            ))}
                        </Card>
                    </>
                )}
            </QueryState>
        </Screen>
    );
};

export default Setup;
