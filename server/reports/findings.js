// A finding links an audit to a figure of the overview. Its subject narrows it to one row of that
// figure: a product's pk, a competitor's price key, or NO_SUBJECT.
import { isOutOfStock } from "../../rules/auditLines.js";
import { getPriceKey } from "./summary.js";

const NO_SUBJECT = "";

const toSubjects = isFound => (isFound ? [NO_SUBJECT] : []);
const listProductPks = (lines, predicate) => lines.filter(predicate).map(line => line.productPk);

const SUBJECT_SELECTORS = {
    flagged: audit => toSubjects(audit.flags.length > 0),
    planogramMissed: audit => toSubjects(audit.placements.some(line => !line.planogramOk)),
    promotionMissing: audit => toSubjects(audit.promos.some(line => !line.visible)),
    outOfStock: audit => listProductPks(audit.stock, isOutOfStock),
    damaged: audit => listProductPks(audit.damages, line => line.reason === "damaged"),
    expired: audit => listProductPks(audit.damages, line => line.reason === "expired"),
    competitorPrice: audit =>
        audit.competitors.filter(line => line.price !== null).map(getPriceKey),
};

export const FINDING_NAMES = Object.keys(SUBJECT_SELECTORS);

/** `audit` comes from `decodeReportAudit` in queries/summaries.js. */
export const listFindingSubjects = (audit, finding) => SUBJECT_SELECTORS[finding](audit);
