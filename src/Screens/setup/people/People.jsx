import { UserPlus } from "react-native-feather";
import { ROLE_LABELS } from "../../../../rules/accounts.js";
import {
    Avatar,
    Button,
    ListCard,
    Pill,
    QueryState,
    Row,
    Screen,
    SearchList,
} from "../../../Components/index.js";
import { useList } from "../../../stores/lists.js";
import { getAccountStatus } from "./getAccountStatus.js";

const getSearchValues = user => [user.name, user.email];

const People = ({ navigation }) => {
    const list = useList("users");

    const renderUser = ({ item: user }) => {
        const status = getAccountStatus(user);
        return (
            <ListCard
                title={user.name}
                subtitle={user.email}
                tone={status?.tone}
                avatar={<Avatar name={user.name} />}
                onPress={() => navigation.navigate("Person", { userId: user.id })}
            >
                <Row wrap gap="xs">
                    <Pill tone="brand" label={ROLE_LABELS[user.role]} />
                    {status && <Pill {...status} />}
                </Row>
            </ListCard>
        );
    };

    return (
        <Screen
            title="People"
            subtitle="Setup"
            scroll={false}
            footer={
                <Button
                    icon={UserPlus}
                    label="Invite someone"
                    onPress={() => navigation.navigate("Invite")}
                />
            }
        >
            <QueryState query={list}>
                {users => (
                    <SearchList
                        items={users}
                        getSearchValues={getSearchValues}
                        searchLabel="Search people"
                        renderItem={renderUser}
                        onRefresh={list.refresh}
                    />
                )}
            </QueryState>
        </Screen>
    );
};

export default People;
