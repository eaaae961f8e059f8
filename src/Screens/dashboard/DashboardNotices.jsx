import { useNavigation } from "@react-navigation/native";
import { describeCount } from "../../../rules/numbers.js";
import { Notice } from "../../Components/index.js";
import { useSession } from "../../stores/session.js";
import { useUploadCounts } from "../../stores/uploads.js";
import ClockNotice from "../capture/ClockNotice.jsx";

const DashboardNotices = () => {
    const navigation = useNavigation();
    const { isDisabled } = useSession();
    const { failedCount } = useUploadCounts();

    return (
        <>
            {isDisabled && (
                <Notice
                    tone="error"
                    title="Your account is disabled"
                    message="Your unsent work stays on this phone, and is sent once your supervisor enables the account again."
                />
            )}
            <ClockNotice />
            {failedCount > 0 && (
                <Notice
                    tone="error"
                    title={`${describeCount(failedCount, "upload")} failed`}
                    message="Nothing is lost. See the reason and send again."
                    action={{
                        label: "Open Uploads",
                        onPress: () => navigation.navigate("Uploads"),
                    }}
                />
            )}
        </>
    );
};

export default DashboardNotices;
