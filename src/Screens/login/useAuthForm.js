import { useRoute } from "@react-navigation/native";
import { useMemo } from "react";
import { serverUrlField } from "../../Api/serverUrl.js";
import { useSchemaForm } from "../../Components/index.js";
import { useSession } from "../../stores/session.js";

/**
 * Returns a form for `schema` plus `serverUrl`. The e-mail and server addresses start from the
 * route's params, so what was typed on one signed-out screen carries over to the next.
 */
export const useAuthForm = (schema, defaultValues) => {
    const { params } = useRoute();
    const { serverUrl } = useSession();
    const formSchema = useMemo(() => schema.extend({ serverUrl: serverUrlField }), [schema]);
    return useSchemaForm(formSchema, {
        serverUrl: params?.serverUrl || serverUrl || "",
        email: params?.email ?? "",
        ...defaultValues,
    });
};

export const getAddressParams = form => {
    const { serverUrl, email } = form.getValues();
    return { serverUrl, email };
};
