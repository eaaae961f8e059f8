import { useMemo } from "react";
import { Notice } from "../../../Components/index.js";
import LocationFixCard from "../../../Components/location/LocationFixCard.jsx";
import AuditSectionList from "../../history/sections/AuditSectionList.jsx";
import { buildAuditBody } from "../form/auditBody.js";
import { useWizard } from "../wizardContext.js";

const describeRejection = ({ message, fields }) =>
    [...new Set([message, ...Object.values(fields ?? {})])].join(" ");

const VisitLocation = ({ outlet }) => {
    const fix = useWizard(state => state.form.fix);
    const locationFix = useWizard(state => state.locationFix);
    if (fix) {
        return <LocationFixCard locationFix={{ status: "ready", fix }} outlet={outlet} />;
    }
    if (locationFix?.status === "idle") {
        return (
            <Notice
                tone="warning"
                title="No location"
                message="The phone found no position during this visit. You can still submit."
            />
        );
    }
    return locationFix && <LocationFixCard optional locationFix={locationFix} outlet={outlet} />;
};

const ReviewStep = ({ outlet }) => {
    const form = useWizard(state => state.form);
    const openStepFromReview = useWizard(state => state.openStepFromReview);
    const rejection = useWizard(state => state.draft.error);
    const audit = useMemo(() => buildAuditBody(form), [form]);

    return (
        <AuditSectionList
            audit={audit}

            onEditStep={openStepFromReview}
            header={
                <>
                    {rejection && (
                        <Notice
                            tone="error"
                            title="The server refused this audit"
                            message={describeRejection(rejection)}
                        />
                    )}
                    <VisitLocation outlet={outlet} />
                </>
            }
        />
    );
};

export default ReviewStep;
