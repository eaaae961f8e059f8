import { useEffect, useEffectEvent, useState } from "react";
import { Shuffle } from "react-native-feather";
import { Button, showToast } from "../../Components/index.js";
import { FIX_FAILURES } from "../../Components/location/fixFailures.js";
import { useLocationFix } from "../../Components/location/useLocationFix.js";

/** Waits for one fix after a tap, then calls `onReorder` with it. */
const ReorderButton = ({ onReorder }) => {
    const [isLocating, setIsLocating] = useState(false);
    const { status, fix, failure } = useLocationFix({ enabled: isLocating });

    const handleFixResult = useEffectEvent(() => {
        setIsLocating(false);
        if (fix) {
            onReorder(fix);
            showToast("The remaining stops now start from here.");
        } else {
            const { title, advice } = FIX_FAILURES[failure];
            showToast(`${title}. ${advice}`, { tone: "error" });
        }
    });

    useEffect(() => {
        if (status === "ready" || status === "failed") {
            handleFixResult();
        }
    }, [status]);

    return (
        <Button
            compact
            variant="secondary"
            icon={Shuffle}
            label="Reorder from here"
            busy={isLocating}
            onPress={() => setIsLocating(true)}
        />
    );
};

export default ReorderButton;
