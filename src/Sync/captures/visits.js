import { getCaptureDate, toCaptureTimestamp } from "../../../rules/dates.js";
import { missedVisitSchema } from "../../../rules/missedVisit.js";
import { createRecord, queueRecord } from "../queue/record.js";
import { createDayRequiredError, parseOrThrow } from "./validation.js";

export const createVisitActions = ({ clock, recordStore, getDay }) => {
    const getTimestamp = () => toCaptureTimestamp(clock.getNow());

    const submitMissedVisit = async ({ outlet, fix, visitedAt = getTimestamp(), ...fields }) => {
        const day = getDay(getCaptureDate(visitedAt));
        if (!day) {
            throw createDayRequiredError();
        }
        const body = parseOrThrow(missedVisitSchema, {
            ...fields,
            ...fix,
            visitedAt,
            outletId: outlet.id,
            attendanceDayId: day.id,
        });
        const record = queueRecord(
            createRecord("missedVisit", body.id, {
                capturedAt: visitedAt,
                outletName: outlet.name,
            }),
            body,
            [body.photoKey],
        );
        await recordStore.updateRecord(record.key, current => current ?? record);
    };

    /** Replaces any earlier change of `followUp`, and keeps the row so that it can be reopened. */
    const setFollowUpDone = async (followUp, done) => {
        const record = createRecord("followUp", followUp.id, {
            capturedAt: getTimestamp(),
            outletName: followUp.outletName,
            followUp,
        });
        const body = done ? { done, doneDate: getCaptureDate(record.capturedAt) } : { done };
        await recordStore.updateRecord(record.key, () => queueRecord(record, body, []));
    };

    return { submitMissedVisit, setFollowUpDone };
};
