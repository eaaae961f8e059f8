import { Upload } from "react-native-feather";
import { Button, LoadingState, Notice, Screen } from "../../Components/index.js";
import ImportIntro from "./ImportIntro.jsx";
import ImportPreview from "./ImportPreview.jsx";
import ImportRows from "./ImportRows.jsx";
import { describeImportCounts } from "./ImportSummary.jsx";
import { useImport } from "./useImport.js";

const Import = ({ navigation, route }) => {
    const { kind } = route.params;
    const title = `Import ${kind}`;
    const importState = useImport(kind);
    const { preview, commit, chooseFile } = importState;

    if (commit.isSuccess) {
        return (
            <Screen
                title={title}
                scroll={false}
                footer={<Button label="Done" onPress={navigation.goBack} />}
            >
                <ImportRows
                    kind={kind}
                    summary={commit.data}
                    header={
                        <Notice
                            tone="success"
                            title="Import finished"
                            message={describeImportCounts(commit.data)}
                        />
                    }
                />
            </Screen>
        );
    }
    if (preview.isIdle) {
        return (
            <Screen
                title={title}
                footer={<Button icon={Upload} label="Choose a file" onPress={chooseFile} />}
            >
                <ImportIntro kind={kind} />
            </Screen>
        );
    }
    if (preview.isPending) {
        return (
            <Screen title={title}>
                <LoadingState label="Checking the file" />
            </Screen>
        );
    }
    return <ImportPreview title={title} kind={kind} {...importState} />;
};

export default Import;
