import { DAY_STATUS_LABELS } from "../../rules/attendance.js";
import { addDayToTotals, EMPTY_TOTALS } from "../../rules/attendanceTotals.js";
import { describeDuration } from "../../rules/dates.js";
import { describeCoordinates, hasPosition } from "../../rules/geo.js";
import { iterateAttendanceDays } from "../queries/attendanceReads.js";
import {
    createColumn,
    createTimeColumn,
    createWideColumn,
    DATE_COLUMN,
    FLAGS_COLUMN,
    WIDE_COLUMN_WIDTH,
} from "./columns.js";

const createDurationColumn = (header, convertMinutes) => ({
    header,
    getValue: ({ minutesWorked }) =>
        minutesWorked === null ? null : convertMinutes(minutesWorked),
});

const createAddressColumn = (header, prefix) => ({
    header,
    width: WIDE_COLUMN_WIDTH,
    getValue: day => {
        const position = { lat: day[`${prefix}Lat`], lng: day[`${prefix}Lng`] };
        return (
            day[`${prefix}Address`] ??
            (hasPosition(position) ? describeCoordinates(position) : null)
        );
    },
});

const createCorrectionColumn = (header, property) => ({
    header,
    width: WIDE_COLUMN_WIDTH,
    getValue: day => day.corrections.map(correction => correction[property]).join("; "),
});

const USER_COLUMNS = [
    createWideColumn("Name", "userName"),
    createWideColumn("E-mail", "userEmail"),
];

const DURATION_COLUMNS = [
    createDurationColumn("Hours", minutes => Number((minutes / 60).toFixed(2))),
    createDurationColumn("Minutes", Number),
    createDurationColumn("Time worked", describeDuration),
];

const DAY_COLUMNS = [
    DATE_COLUMN,
    ...USER_COLUMNS,
    { header: "Status", getValue: day => DAY_STATUS_LABELS[day.status] },
    createTimeColumn("Start", "effectiveCheckInAt"),
    createTimeColumn("End", "effectiveCheckOutAt"),
    ...DURATION_COLUMNS,
    createAddressColumn("Start place", "checkIn"),
    createAddressColumn("End place", "checkOut"),
    createColumn("Visits", "visitCount"),
    createColumn("Of which closed or refused", "missedVisitCount"),
    FLAGS_COLUMN,
    createTimeColumn("Captured start", "checkInAt"),
    createTimeColumn("Captured end", "checkOutAt"),
    createCorrectionColumn("Corrected by", "correctedByName"),
    createCorrectionColumn("Reason for correction", "reason"),
];

const TOTAL_COLUMNS = [
    ...USER_COLUMNS,
    ...DURATION_COLUMNS,
    createColumn("Closed days", "closedDayCount"),
    createColumn("Auto-closed days (no hours)", "autoClosedDayCount"),
    createColumn("Open days", "openDayCount"),
    createColumn("Corrected days", "correctedDayCount"),
    createColumn("Visits", "visitCount"),
];

/** Totals are summed while the days are written, so the two sheets always agree. */
export const createAttendanceSheets = ({ database, caller, filters, now }) => {
    const totalsByUserId = new Map();

    function* iterateDays() {
        for (const day of iterateAttendanceDays(database, caller, filters, { now })) {
            const totals = addDayToTotals(totalsByUserId.get(day.userId) ?? EMPTY_TOTALS, day);
            totalsByUserId.set(day.userId, {
                ...totals,
                userName: day.userName,
                userEmail: day.userEmail,
            });
            yield day;
        }
    }
    const listTotals = () =>
        [...totalsByUserId.values()].sort((a, b) => a.userName.localeCompare(b.userName));

    return [
        { name: "Attendance", columns: DAY_COLUMNS, iterateRows: iterateDays },
        { name: "Totals", columns: TOTAL_COLUMNS, iterateRows: listTotals },
    ];
};
