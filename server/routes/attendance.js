import { Router } from "express";
import { attendanceDaySchema, correctionFieldsSchema } from "../../rules/attendance.js";
import { addDaysToDate } from "../../rules/dates.js";
import { getCallerDate } from "../clientTime.js";
import { createFieldError, createMissingError } from "../errors.js";
import { requireSupervisor } from "../middleware/authenticate.js";
import { buildPage, parsePageQuery } from "../paging.js";
import { toDayItem } from "../queries/attendanceDayItems.js";
import {
    findDayDetail,
    findDayItem,
    getDaySortKey,
    listStoredDays,
} from "../queries/attendanceReads.js";
import { storeAttendanceCorrection, storeAttendanceDay } from "../queries/attendanceWrites.js";
import { parseInput, parsePathId } from "../validation.js";
import { attendanceFilterSchema, dateSortKeySchema } from "./recordFilters.js";
import { createUploadContext, sendStoredRecord } from "./recordUploads.js";

export const createAttendanceRouter = ({ database, writer, clock, maps, logger }) => {
    const router = Router();

    const findAddress = (lat, lng) =>
        maps.findAddress({ lat, lng }).catch(error => {
            logger.warn({ err: error }, "address look-up failed");
            return null;
        });

    const addAddresses = async day => ({
        ...day,
        checkInAddress: await findAddress(day.checkInLat, day.checkInLng),
        checkOutAddress: day.checkOutAt && (await findAddress(day.checkOutLat, day.checkOutLng)),
    });

    router.post("/attendance", async (request, response) => {
        const upload = createUploadContext(request, clock);
        const day = await addAddresses(parseInput(attendanceDaySchema, request.body));
        const { created } = await writer.write(() => storeAttendanceDay(database, day, upload));
        const item = findDayItem(database, request.caller, day.id, { now: clock.getNow() });
        sendStoredRecord(response, { created, item });
    });

    router.post("/attendance/corrections", requireSupervisor, async (request, response) => {
        const upload = createUploadContext(request, clock);
        const correction = parseInput(correctionFieldsSchema, request.body);
        // The member's time zone can be one date ahead of the caller's.
        if (correction.date > addDaysToDate(getCallerDate(request, clock), 1)) {
            throw createFieldError("date", "A day in the future cannot be added or corrected.");
        }
        const { created, dayId } = await writer.write(() =>
            storeAttendanceCorrection(database, correction, upload),
        );
        const item = findDayItem(database, request.caller, dayId, { now: clock.getNow() });
        sendStoredRecord(response, { created, item });
    });

    router.get("/attendance", (request, response) => {
        const filters = parseInput(attendanceFilterSchema, request.query);
        const { after, limit } = parsePageQuery(request.query, dateSortKeySchema);
        const days = listStoredDays(database, request.caller, filters, { after, limit: limit + 1 });
        const now = clock.getNow();
        const toItem = day => toDayItem(day, now);
        response.json(buildPage(days, limit, { getSortKey: getDaySortKey, toItem }));
    });

    router.get("/attendance/:id", (request, response) => {
        const id = parsePathId(request, "day");
        const day = findDayDetail(database, request.caller, id, { now: clock.getNow() });
        if (!day) {
            throw createMissingError("day");
        }
        response.json(day);
    });

    return router;
};
