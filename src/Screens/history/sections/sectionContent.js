// Describes each step of an audit as list items of the types "line", "stock" and "stockHeader".
import { getShelfShare } from "../../../../rules/audit.js";
import { DAMAGE_REASON_LABELS } from "../../../../rules/auditLines.js";
import { describeDate } from "../../../../rules/dates.js";
import { describeCount, describeInteger } from "../../../../rules/numbers.js";
import { joinDetails } from "../../../../rules/text.js";
import { describePrice } from "./describePrice.js";

const describeAnswer = (isYes, yesLabel, noLabel) =>
    isYes ? { label: yesLabel, tone: "success" } : { label: noLabel, tone: "error" };

/** By step name: `listLines(audit)`, `describeLine(line)` and the text shown without lines. */
export const SECTION_CONTENT = {
    shelf: {
        listLines: audit => [audit],
        describeLine: ({ shelfOurFacings, shelfTotalFacings, shelfCompliant }) => ({
            title: "Shelf share",
            caption: `${describeInteger(shelfOurFacings)} of ${describeCount(shelfTotalFacings, "facing")}`,
            value: `${getShelfShare(shelfOurFacings, shelfTotalFacings)}%`,
            pills: [describeAnswer(shelfCompliant, "Compliant", "Not compliant")],
        }),
    },
    placements: {
        emptyText: "Not checked",
        listLines: audit => audit.placements,
        describeLine: ({ productName, eyeLevel, planogramOk, note }) => ({
            title: productName,
            caption: note,
            pills: [
                describeAnswer(eyeLevel, "At eye level", "Not at eye level"),
                describeAnswer(planogramOk, "Planogram met", "Planogram not met"),
            ],
        }),
    },
    competitors: {
        emptyText: "None noted",
        listLines: audit => audit.competitors,
        describeLine: ({ brand, product, price, note }) => ({
            title: joinDetails(brand, product),
            caption: note,
            value: price === null ? null : describePrice(price),
            pills: price === null ? [{ label: "No price", tone: "neutral" }] : [],
        }),
    },
    stock: {
        emptyText: "Not checked",
        tableHeader: { type: "stockHeader" },
        listLines: audit => audit.stock,
        describeLine: line => ({ type: "stock", line }),
    },
    damages: {
        emptyText: "None noted",
        listLines: audit => audit.damages,
        describeLine: ({ productName, qty, reason, expiryDate }) => ({
            title: productName,
            caption: expiryDate && `Expiry date ${describeDate(expiryDate)}`,
            pills: [
                {
                    label: `${describeInteger(qty)} ${DAMAGE_REASON_LABELS[reason].toLowerCase()}`,
                    tone: "warning",
                },
            ],
        }),
    },
    promos: {
        emptyText: "Not checked",
        listLines: audit => audit.promos,
        describeLine: ({ campaignName, visible, posm }) => ({
            title: campaignName,
            pills: [
                describeAnswer(visible, "Visible", "Not visible"),
                describeAnswer(posm, "POSM present", "No POSM"),
            ],
        }),
    },
    feedback: {
        emptyText: "None given",
        listLines: audit => (audit.rating === null && audit.comment === "" ? [] : [audit]),
        describeLine: ({ rating, comment }) => ({
            title: rating === null ? "Not rated" : "Rating",
            value: rating && `${rating} of 5`,
            caption: comment,
        }),
    },
    followUp: {
        emptyText: "None needed",
        listLines: audit => (audit.followUp ? [audit.followUp] : []),
        describeLine: ({ dueDate, task, done }) => ({
            title: `Due ${describeDate(dueDate)}`,
            caption: task,
            pills: done ? [{ label: "Done", tone: "success" }] : [],
        }),
    },
};
