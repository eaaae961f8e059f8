import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { describeError } from "../feedback/describeError.js";

export const useSchemaForm = (schema, defaultValues) =>
    useForm({ resolver: zodResolver(schema), defaultValues });

const setSubmitErrors = (form, error) => {
    const values = form.getValues();
    const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
    if (fieldErrors.length === 0) {
        form.setError("root.submit", { message: describeError(error) });
    }
    fieldErrors.forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
};

/**
 * Returns a handler that validates `form` and calls `submitValues`. When that rejects, the values
 * stay, and the error is shown at its fields or else by FormError.
 */
export const createSubmitHandler = (form, submitValues) =>
    form.handleSubmit(async values => {
        try {
            await submitValues(values);
        } catch (error) {
            setSubmitErrors(form, error);
        }
    });
