import { EmptyState } from "../../../Components/index.js";

const NoRecordsState = ({ definition: { icon, tone, noun, purpose, canImport } }) => (
    <EmptyState
        icon={icon}
        tone={tone}
        title={`No ${noun}s yet`}
        message={`${purpose} Add the first one below${canImport ? ", or import a spreadsheet" : ""}.`}
    />
);

export default NoRecordsState;
