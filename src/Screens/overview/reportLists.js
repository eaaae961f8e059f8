import { describeDate, describeTimestamp } from "../../../rules/dates.js";
import { MISSED_VISIT_REASON_LABELS } from "../../../rules/missedVisit.js";
import { describeCount, describeInteger } from "../../../rules/numbers.js";
import { joinDetails } from "../../../rules/text.js";
import { describePrice } from "../history/sections/describePrice.js";
import { createDamageLink, createFindingLink, createStockOutLink } from "./reportLinks.js";

const describeShortDate = date => describeDate(date, "d MMM");
const describeCompetitorProduct = ({ brand, product }) => `${brand} ${product}`.trim();

/**
 * The lists behind the figures. `describeItem` gives a row's `{title, subtitle, value}`, and
 * `getLink(item, filters)` the screen that the row opens.
 */
export const REPORT_LISTS = {
    audits: {
        path: "/audits",
        tone: "brand",
        explanation: "The audits behind this figure, newest first.",
        emptyTitle: "No such audits for these dates",
        describeItem: audit => ({
            title: audit.outletName,
            subtitle: joinDetails(describeTimestamp(audit.startedAt), audit.userName),
        }),
        getLink: audit => ["AuditDetail", { auditId: audit.id }],
    },
    missedVisits: {
        path: "/missed-visits",
        tone: "neutral",
        explanation: "These count as visits, but in no shelf figure.",
        emptyTitle: "No shop was closed or refused",
        describeItem: visit => ({
            title: visit.outletName,
            subtitle: joinDetails(describeTimestamp(visit.visitedAt), visit.userName),
            value: MISSED_VISIT_REASON_LABELS[visit.reason],
        }),
        getLink: visit => ["MissedVisitDetail", { visitId: visit.id }],
    },
    outlets: {
        path: "/reports/outlets",
        tone: "neutral",
        explanation: "By the date of the last visit, oldest first.",
        emptyTitle: "No outlets here",
        describeItem: outlet => ({
            title: outlet.outletName,
            subtitle: joinDetails(outlet.userName ?? "No rep", outlet.distributorName),
            value: outlet.lastVisitDate ? describeDate(outlet.lastVisitDate) : "Never",
        }),
        getLink: ({ outletId }) => ["OutletDetail", { outletId }],
    },
    shelfShareDrops: {
        path: "/reports/shelf-share-drops",
        tone: "error",
        explanation: "Each outlet's last audit in these dates against the one before it.",
        emptyTitle: "Shelf share fell nowhere",
        describeItem: drop => ({
            title: drop.outletName,
            subtitle: `${drop.previousShelfShare}% on ${describeShortDate(drop.previousDate)}, ${drop.shelfShare}% on ${describeShortDate(drop.date)}`,
            value: `−${describeCount(-drop.change, "point")}`,
        }),
        getLink: drop => ["Compare", { auditIds: [drop.previousAuditId, drop.auditId] }],
    },
    outOfStockProducts: {
        path: "/reports/products",
        filters: { sort: "outOfStock" },
        tone: "error",
        explanation: "Counts of our products that found an empty shelf and no back stock.",
        emptyTitle: "Nothing was counted as out of stock",
        describeItem: product => ({
            title: product.productName,
            subtitle: `Out in ${describeInteger(product.outCount)} of ${describeCount(product.checkedCount, "count")}`,
            value: `${product.percent}%`,
        }),
        getLink: (product, filters) => createStockOutLink(filters, product),
    },
    stockOuts: {
        path: "/reports/stock-outs",
        isCurrentState: true,
        tone: "error",
        explanation: "Outlets whose latest count of this product was zero.",
        emptyTitle: "No shop is known to be out",
        describeItem: outlet => ({
            title: outlet.outletName,
            subtitle: joinDetails(outlet.userName, outlet.distributorName),
            value: `Out on ${describeShortDate(outlet.date)}`,
        }),
        getLink: ({ auditId }) => ["AuditDetail", { auditId }],
    },
    damagedProducts: {
        path: "/reports/products",
        filters: { sort: "damages" },
        tone: "warning",
        explanation: "Units reported as damaged or expired, by product.",
        emptyTitle: "No damaged or expired stock was reported",
        describeItem: ({ productName, damagedQty, expiredQty }) => ({
            title: productName,
            subtitle: `${describeInteger(damagedQty)} damaged, ${describeInteger(expiredQty)} expired`,
            value: describeCount(damagedQty + expiredQty, "unit"),
        }),
        getLink: (product, filters) => createDamageLink(filters, product),
    },
    competitorPrices: {
        path: "/reports/competitor-prices",
        tone: "violet",
        explanation: "The average of the prices that reps noted, most noted first.",
        emptyTitle: "No competitor prices were noted",
        describeItem: offer => ({
            title: describeCompetitorProduct(offer),
            subtitle: `${describePrice(offer.minPrice)} to ${describePrice(offer.maxPrice)} · ${describeCount(offer.priceCount, "price")}`,
            value: offer.averagePrice.toFixed(2),
        }),
        getLink: (offer, filters) =>
            createFindingLink(
                describeCompetitorProduct(offer),
                { ...filters, brand: offer.brand, product: offer.product },
                "competitorPrice",
            ),
    },
    overdueFollowUps: {
        path: "/followups",
        filters: { done: false },
        tone: "warning",
        explanation: "Still open after their due date.",
        emptyTitle: "No follow-up is overdue",
        describeItem: followUp => ({
            title: followUp.task,
            subtitle: joinDetails(followUp.outletName, followUp.userName),
            value: `Due ${describeShortDate(followUp.dueDate)}`,
        }),
        getLink: ({ auditId }) => ["AuditDetail", { auditId }],
    },
};
