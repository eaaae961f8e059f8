import { addDaysToDate, getIsoWeekday, toLocalDate } from "../../rules/dates.js";
import { storeAttendanceDay } from "../../server/queries/attendanceWrites.js";
import { storeAudit } from "../../server/queries/auditWrites.js";
import { setFollowUpDone } from "../../server/queries/followUps.js";
import { storeMissedVisit } from "../../server/queries/missedVisits.js";
import { storePhoto } from "../../server/queries/photos.js";
import { updateRollups } from "../../server/queries/rollups.js";
import { setLastContact } from "../../server/queries/users.js";
import { generateWorkingDay } from "./generateWorkingDay.js";

const storeWorkingDay = (
    database,
    { day, audits, missedVisits },
    { random, user, photoHashes, today },
) => {
    const createUpload = timestamp => ({ user, receivedAt: new Date(timestamp) });
    const storePhotos = (keys, hashes, upload) =>
        keys.forEach(key =>
            storePhoto(database, { key, contentHash: random.pickItem(hashes) }, upload),
        );

    const dayUpload = createUpload(day.checkOutAt ?? day.checkInAt);
    storeAttendanceDay(database, day, dayUpload);
    const selfieHash = photoHashes.selfies[user.pk % photoHashes.selfies.length];
    storePhotos(
        [day.checkInPhotoKey, day.checkOutPhotoKey].filter(Boolean),
        [selfieHash],
        dayUpload,
    );

    for (const audit of audits) {
        const upload = createUpload(audit.submittedAt);
        storeAudit(database, audit, upload);
        storePhotos(
            audit.photos.map(photo => photo.key),
            photoHashes.shelves,
            upload,
        );
        if (audit.followUp && audit.followUp.dueDate < addDaysToDate(today, -2)) {
            setFollowUpDone(
                database,
                { id: audit.id, done: true, doneDate: audit.followUp.dueDate },
                upload,
            );
        }
    }
    for (const visit of missedVisits) {
        const upload = createUpload(visit.visitedAt);
        storeMissedVisit(database, visit, upload);
        storePhotos([visit.photoKey], photoHashes.shelves, upload);
    }
    const lastUploadAt = day.checkOutAt ?? audits.at(-1)?.submittedAt ?? day.checkInAt;
    setLastContact(database, user.pk, new Date(lastUploadAt));
};

/**
 * Stores `dayCount` days of work, and today's up to `now` for all but `absentReps`.
 * `getRoute(rep, weekday)` returns the outlets that the rep visits, in order.
 */
export const seedHistory = (database, options) => {
    const { random, reps, absentReps, territory, getRoute, photoHashes, dayCount, now } = options;
    const today = toLocalDate(now);
    for (let dayOffset = -dayCount; dayOffset <= 0; dayOffset += 1) {
        const date = addDaysToDate(today, dayOffset);
        for (const user of reps) {
            const outlets = getRoute(user, getIsoWeekday(date));
            if (outlets.length > 0 && !(date === today && absentReps.includes(user))) {
                const records = generateWorkingDay({ random, user, territory, outlets, date, now });
                storeWorkingDay(database, records, { random, user, photoHashes, today });
            }
        }
    }
    updateRollups(database);
};

export const selectScheduledOutlets = (outlets, rep, weekday) =>
    outlets.filter(
        outlet => outlet.assignedUserId === rep.id && outlet.visitWeekdays.includes(weekday),
    );
