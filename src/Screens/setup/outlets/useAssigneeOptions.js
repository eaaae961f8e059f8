import { useMemo } from "react";
import { ROLE_LABELS } from "../../../../rules/accounts.js";
import { joinDetails } from "../../../../rules/text.js";
import { useList } from "../../../stores/lists.js";
import { getAccountStatus } from "../people/getAccountStatus.js";

export const UNASSIGNED_LABEL = "Unassigned";

const toOption = user => ({
    value: user.id,
    label: user.name,
    description: joinDetails(getAccountStatus(user)?.label, ROLE_LABELS[user.role], user.email),
});

export const useAssigneeOptions = () => {
    const { items } = useList("users");
    return useMemo(() => items.map(toOption), [items]);
};
