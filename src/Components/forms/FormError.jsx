import { useFormState } from "react-hook-form";
import Notice from "../content/Notice.jsx";
import { useAnnouncement } from "./useAnnouncement.js";

/** Shows the submit error that belongs to no single field. Place it next to the submit button. */
const FormError = ({ form }) => {
    const { errors } = useFormState({ control: form.control });
    const message = errors.root?.submit?.message;
    useAnnouncement(message);
    return message ? <Notice tone="error" message={message} /> : null;
};

export default FormError;
