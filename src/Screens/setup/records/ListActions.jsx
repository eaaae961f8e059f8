import { useNavigation } from "@react-navigation/native";
import { FilePlus, Plus } from "react-native-feather";
import { Button, ButtonRow } from "../../../Components/index.js";

const ListActions = ({ definition: { resource, noun, canImport } }) => {
    const navigation = useNavigation();
    return (
        <ButtonRow>
            {canImport && (
                <Button
                    variant="secondary"
                    icon={FilePlus}
                    label="Import"
                    onPress={() => navigation.navigate("Import", { kind: resource })}
                />
            )}
            <Button
                icon={Plus}
                label={`Add ${noun}`}
                onPress={() => navigation.navigate("RecordForm", { resource })}
            />
        </ButtonRow>
    );
};

export default ListActions;
