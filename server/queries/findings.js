import { getStatement } from "../database/connection.js";
import { FINDING_NAMES, listFindingSubjects } from "../reports/findings.js";
import { getPriceKey } from "../reports/summary.js";
import { joinConditions } from "./recordConditions.js";

export const insertFindings = (database, audit) => {
    const insertFinding = getStatement(
        database,
        "INSERT OR IGNORE INTO audit_findings (audit_pk, finding, subject) VALUES (?, ?, ?)",
    );
    for (const finding of FINDING_NAMES) {
        for (const subject of listFindingSubjects(audit, finding)) {
            insertFinding.run(audit.pk, finding, subject);
        }
    }
};

/** Returns the condition that the audit aliased `visit` has the finding in the given filters. */
export const buildFindingCondition = ({ finding, productId, brand }) => {
    const condition = joinConditions([
        "finding = @finding AND audit_pk = visit.pk",
        productId && "subject = (SELECT pk FROM products WHERE id = @productId)",
        brand && "subject = @priceKey",
        // Whether a product is ours can change, so it is not decided when the finding is stored.
        finding === "outOfStock" && "(SELECT ours FROM products WHERE pk = subject)",
    ]);
    return `EXISTS (SELECT 1 FROM audit_findings WHERE ${condition})`;
};

export const getFindingParameters = ({ brand, product }) => ({
    priceKey: getPriceKey({ brand, product }),
});
