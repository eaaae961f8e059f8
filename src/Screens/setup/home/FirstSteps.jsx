import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { CheckCircle, ChevronRight, Circle } from "react-native-feather";
import {
    AppText,
    Column,
    Icon,
    ProgressBar,
    Section,
    Touchable,
} from "../../../Components/index.js";
import { colors, sizes, spacing } from "../../../Config/theme.js";
import { useList } from "../../../stores/lists.js";

const buildSteps = ({ products, outlets, users }) => [
    {
        label: "Add your products",
        isDone: products.length > 0,
        screen: "SetupList",
        params: { resource: "products" },
    },
    { label: "Add your outlets", isDone: outlets.length > 0, screen: "SetupOutlets" },
    { label: "Invite a rep", isDone: users.length > 1, screen: "Invite" },
    {
        label: "Assign outlets to reps",
        isDone: outlets.some(outlet => outlet.assignedUserId),
        screen: "SetupOutlets",
        params: { isSelecting: outlets.length > 0 },
    },
];

/** A checklist for a new organisation; it disappears once every step is done. */
const FirstSteps = () => {
    const navigation = useNavigation();
    const products = useList("products");
    const outlets = useList("outlets");
    const users = useList("users");
    const steps = buildSteps({
        products: products.items,
        outlets: outlets.items,
        users: users.items,
    });
    const doneCount = steps.filter(step => step.isDone).length;

    if (doneCount === steps.length || [products, outlets, users].some(list => list.isLoading)) {
        return null;
    }
    return (
        <Section card title="First steps">
            <AppText color="textSecondary">{`${doneCount} of ${steps.length} done. After these, your team can start auditing.`}</AppText>
            <ProgressBar label="First steps" tone="success" value={doneCount / steps.length} />
            <Column gap="none">
                {steps.map(({ label, isDone, screen, params }) => (
                    <Touchable
                        key={label}
                        aria-label={isDone ? `${label}, done` : label}
                        onPress={() => navigation.navigate(screen, params)}
                        style={styles.step}
                    >
                        <Icon
                            icon={isDone ? CheckCircle : Circle}
                            color={isDone ? colors.success : colors.borderStrong}
                        />
                        <AppText flex variant="label" color={isDone ? "textSecondary" : "text"}>
                            {label}
                        </AppText>
                        <Icon icon={ChevronRight} />
                    </Touchable>
                ))}
            </Column>
        </Section>
    );
};

export default FirstSteps;

const styles = StyleSheet.create({
    step: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.ms,
        minHeight: sizes.touchTarget,
    },
});
