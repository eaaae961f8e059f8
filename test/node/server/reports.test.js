// Expected figures are computed here from the uploaded bodies, with none of the server's rules.
import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { assertContains } from "../../support/assertContains.js";
import { getJson, listAllPages } from "../../support/recordFixture.js";
import { startReportFixture } from "../../support/reportFixture.js";

const SEED = 7;
const RANGE = { from: "2027-03-01", to: "2027-03-30" };
const PREVIOUS_RANGE = { from: "2027-01-30", to: "2027-02-28" };

const fixture = await startReportFixture({ after }, { seed: SEED });
const { supervisor, products, outlets } = fixture;
const ourProductIds = products.filter(product => product.ours).map(product => product.id);

const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);
const countBy = (items, predicate) => items.filter(predicate).length;
const listDistinct = (items, getValue) => [...new Set(items.map(getValue))].sort();
const toPercent = (count, total) => Math.round((count * 100) / total);
const isInRange = ({ date }, { from, to }) => from <= date && date <= to;
const isCounted = line => line.shelfQty !== null;
const isOutOfStock = line => line.shelfQty === 0 && [0, null].includes(line.storeQty);
const isOurs = line => ourProductIds.includes(line.productId);
const sumQuantity = (lines, reason) =>
    sumBy(lines, line => (line.reason === reason ? line.qty : 0));
const computeShare = audits =>
    toPercent(
        sumBy(audits, audit => audit.shelfOurFacings),
        sumBy(audits, audit => audit.shelfTotalFacings),
    );
const listOutletAudits = outlet =>
    fixture.audits
        .filter(audit => audit.outletId === outlet.id)
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));

const SCOPES = {
    "the organisation": {},
    "a rep": { userId: fixture.rep.user.id },
    "a distributor": { distributorId: fixture.distributor.id },
};

for (const [scopeName, scope] of Object.entries(SCOPES)) {
    const query = new URLSearchParams({ ...RANGE, ...scope });
    const getOverview = () => getJson(supervisor, `/reports/overview?${query}`);
    const listReport = (path, extra = "") =>
        listAllPages(supervisor, `${path}?${query}&limit=4${extra}`);
    const isInScope = record => Object.keys(scope).every(name => record[name] === scope[name]);
    const selectRecords = (records, range) =>
        records.filter(record => isInScope(record) && isInRange(record, range));
    const visits = selectRecords(fixture.visits, RANGE);
    const audits = selectRecords(fixture.audits, RANGE);
    const listLines = listName => audits.flatMap(audit => audit[listName]);
    const territory = outlets.filter(outlet =>
        isInScope({ ...outlet, userId: outlet.assignedUserId }),
    );

    describe(`reports on ${scopeName}`, () => {
        test("counts audits, flagged audits and missed visits", async () => {
            assertContains(await getOverview(), {
                auditCount: audits.length,
                flaggedAuditCount: countBy(audits, audit => audit.mocked),
                missedVisitCount: visits.length - audits.length,
            });
        });

        test("counts coverage, including missed visits", async () => {
            const visitedCount = listDistinct(visits, visit => visit.outletId).length;
            assert.deepEqual((await getOverview()).coverage, {
                outletCount: territory.length,
                visitedCount,
                auditedCount: listDistinct(audits, audit => audit.outletId).length,
                percent: toPercent(visitedCount, territory.length),
            });
        });

        test("weights shelf share by facings, in this period and the one before", async () => {
            assertContains((await getOverview()).shelfShare, {
                percent: computeShare(audits),
                previousPercent: computeShare(selectRecords(fixture.audits, PREVIOUS_RANGE)),
            });
        });

        test("gives shelf share for each date that has audits", async () => {
            const { series } = (await getOverview()).shelfShare;
            assert.deepEqual(
                series.map(({ date, percent }) => [date, percent]),
                listDistinct(audits, audit => audit.date).map(date => [
                    date,
                    computeShare(audits.filter(audit => audit.date === date)),
                ]),
            );
        });

        test("lists the outlets where shelf share fell, largest fall first", async () => {
            const expectedDrops = territory.flatMap(outlet => {
                const history = listOutletAudits(outlet).filter(audit => audit.date <= RANGE.to);
                const [latest, previous] = history.reverse();
                const change = previous && computeShare([latest]) - computeShare([previous]);
                return change < 0 && isInRange(latest, RANGE)
                    ? [[change, previous.id, latest.id]]
                    : [];
            });
            const drops = await listReport("/reports/shelf-share-drops");
            assert.notEqual(drops.length, 0);
            assert.deepEqual(
                drops.map(drop => [drop.change, drop.previousAuditId, drop.auditId]),
                expectedDrops.sort(([first], [second]) => first - second),
            );
        });

        test("computes planogram compliance from the lines that were checked", async () => {
            const lines = listLines("placements");
            const metCount = countBy(lines, line => line.planogramOk);
            assert.deepEqual((await getOverview()).planogram, {
                checkedCount: lines.length,
                metCount,
                percent: toPercent(metCount, lines.length),
            });
        });

        test("computes promotion compliance from the lines that were checked", async () => {
            const lines = listLines("promos");
            const visibleCount = countBy(lines, line => line.visible);
            assert.deepEqual((await getOverview()).promotions, {
                checkedCount: lines.length,
                visibleCount,
                posmCount: countBy(lines, line => line.posm),
                percent: toPercent(visibleCount, lines.length),
            });
        });

        test("counts stock-outs of our products, and never a blank count", async () => {
            const computeFigure = lines => ({
                checkedCount: lines.length,
                outCount: countBy(lines, isOutOfStock),
                percent: toPercent(countBy(lines, isOutOfStock), lines.length),
            });
            const lines = listLines("stock").filter(isCounted).filter(isOurs);
            const { outOfStock } = await getOverview();
            const count = listDistinct(lines.filter(isOutOfStock), line => line.productId).length;
            assertContains(outOfStock, { ...computeFigure(lines), count });
            for (const item of outOfStock.items) {
                assertContains(
                    item,
                    computeFigure(lines.filter(line => line.productId === item.productId)),
                );
            }
            const outCounts = outOfStock.items.map(item => item.outCount);
            assert.equal(outCounts[0], Math.max(...outCounts));
        });

        test("totals damaged and expired stock", async () => {
            const computeFigure = lines => ({
                damagedQty: sumQuantity(lines, "damaged"),
                expiredQty: sumQuantity(lines, "expired"),
            });
            const lines = listLines("damages");
            const { damages } = await getOverview();
            assertContains(damages, computeFigure(lines));
            assert.equal(damages.items.length, listDistinct(lines, line => line.productId).length);
            for (const item of damages.items) {
                assertContains(
                    item,
                    computeFigure(lines.filter(line => line.productId === item.productId)),
                );
            }
        });

        test("groups competitor prices in any letter case, without blank prices", async () => {
            const getName = ({ brand, product }) => `${brand} ${product}`.toLowerCase();
            const lines = listLines("competitors").filter(line => line.price !== null);
            const items = await listReport("/reports/competitor-prices");
            assert.deepEqual(items.map(getName).sort(), listDistinct(lines, getName));
            for (const item of items) {
                const prices = lines
                    .filter(line => getName(line) === getName(item))
                    .map(line => line.price);
                assertContains(item, {
                    priceCount: prices.length,
                    minPrice: Math.min(...prices),
                    maxPrice: Math.max(...prices),
                });
                assert.ok(
                    Math.abs(item.averagePrice - sumBy(prices, Number) / prices.length) < 0.001,
                );
            }
        });

        test("counts the follow-ups that were due by the end of the range", async () => {
            const isOverdue = audit => isInScope(audit) && audit.followUp?.dueDate <= RANGE.to;
            assert.equal(
                (await getOverview()).overdueFollowUps.count,
                countBy(fixture.audits, isOverdue),
            );
        });

        test("lists outlets by their last visit, never visited first", async () => {
            const findLastDate = outlet =>
                listDistinct(
                    fixture.visits.filter(
                        visit => visit.outletId === outlet.id && visit.date <= RANGE.to,
                    ),
                    visit => visit.date,
                ).at(-1) ?? "";
            const items = await listReport("/reports/outlets");
            assert.deepEqual(
                items.map(item => [item.lastVisitDate ?? "", item.outletId]),
                territory
                    .map(outlet => [findLastDate(outlet), outlet.id])
                    .sort(([first], [second]) => first.localeCompare(second)),
            );
        });

        test("lists the outlets that coverage lacks", async () => {
            const items = await listReport("/reports/outlets", "&visited=false");
            const isUnvisited = outlet => !visits.some(visit => visit.outletId === outlet.id);
            assert.deepEqual(
                items.map(item => item.outletId).sort(),
                listDistinct(territory.filter(isUnvisited), outlet => outlet.id),
            );
        });

        test("shows the first five rows of each list in the overview", async () => {
            const overview = await getOverview();
            const listsByFigure = {
                shelfShareDrops: await listReport("/reports/shelf-share-drops"),
                outOfStock: await listReport("/reports/products", "&sort=outOfStock"),
                damages: await listReport("/reports/products", "&sort=damages"),
                competitorPrices: await listReport("/reports/competitor-prices"),
                longestUnvisited: await listReport("/reports/outlets"),
            };
            for (const [figure, items] of Object.entries(listsByFigure)) {
                assertContains(overview[figure], { count: items.length, items: items.slice(0, 5) });
            }
        });

        test("lists the audits behind each figure", async () => {
            const [productId] = ourProductIds;
            const predicatesByFinding = {
                flagged: audit => audit.mocked,
                planogramMissed: audit => audit.placements.some(line => !line.planogramOk),
                promotionMissing: audit => audit.promos.some(line => !line.visible),
                outOfStock: audit => audit.stock.filter(isOurs).some(isOutOfStock),
                [`outOfStock&productId=${productId}`]: audit =>
                    audit.stock.some(line => line.productId === productId && isOutOfStock(line)),
                damaged: audit => sumQuantity(audit.damages, "damaged") > 0,
                expired: audit => sumQuantity(audit.damages, "expired") > 0,
                "competitorPrice&brand=other&product=cola": ({ competitors: [cola] }) =>
                    cola.brand === "Other" && cola.price !== null,
            };
            for (const [finding, predicate] of Object.entries(predicatesByFinding)) {
                const items = await listReport("/audits", `&finding=${finding}`);
                const expectedIds = listDistinct(audits.filter(predicate), audit => audit.id);
                assert.deepEqual(items.map(item => item.id).sort(), expectedIds, finding);
            }
        });

        test("lists the outlets whose latest count of a product was out of stock", async () => {
            for (const product of products) {
                const findCount = audit =>
                    audit.stock.find(line => line.productId === product.id && isCounted(line));
                const expectedAudits = territory
                    .map(outlet => listOutletAudits(outlet).findLast(findCount))
                    .filter(audit => audit && isOutOfStock(findCount(audit)));
                const items = await listReport("/reports/stock-outs", `&productId=${product.id}`);
                assert.deepEqual(
                    items.map(item => item.auditId),
                    expectedAudits.map(audit => audit.id),
                );
            }
        });
    });
}
