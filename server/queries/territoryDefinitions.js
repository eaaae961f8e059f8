const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const toWeekdayMask = weekdays =>
    weekdays.reduce((mask, weekday) => mask | (1 << (weekday - 1)), 0);

export const toWeekdays = mask => ISO_WEEKDAYS.filter(weekday => mask & toWeekdayMask([weekday]));

/** Returns the form in which codes and SKUs are compared. SQLite's NOCASE covers only ASCII. */
export const toUniqueKey = code => code.normalize("NFC").toLowerCase();

const distributorReference = {
    name: "distributorId",
    column: "distributor_pk",
    reference: { table: "distributors", message: "This distributor was not found." },
};

/**
 * The territory resources by route and table name. Each field maps an API `name` to a `column`.
 * A field with a `reference` is a uuid in the API and an integer key in the table; `serialize`
 * and `deserialize` convert other values. A `readOnly` field is not written by these resources.
 */
export const territoryDefinitions = {
    distributors: {
        noun: "distributor",
        uniqueField: { name: "code", message: "Another distributor already has this code." },
        fields: [
            { name: "code", column: "code" },
            { name: "name", column: "name" },
            { name: "contactName", column: "contact_name" },
            { name: "phone", column: "phone" },
            { name: "address", column: "address" },
        ],
    },
    srs: {
        noun: "SR",
        fields: [
            distributorReference,
            { name: "name", column: "name" },
            { name: "phone", column: "phone" },
        ],
    },
    outlets: {
        noun: "outlet",
        uniqueField: { name: "code", message: "Another outlet already has this code." },
        fields: [
            { name: "code", column: "code" },
            { name: "name", column: "name" },
            { name: "ownerName", column: "owner_name" },
            { name: "ownerPhone", column: "owner_phone" },
            { name: "address", column: "address" },
            { name: "lat", column: "lat" },
            { name: "lng", column: "lng" },
            distributorReference,
            {
                name: "assignedUserId",
                column: "assigned_user_pk",
                reference: { table: "users", message: "This person is not in your team." },
            },
            {
                name: "visitWeekdays",
                column: "weekday_mask",
                serialize: toWeekdayMask,
                deserialize: toWeekdays,
            },
            { name: "lastAuditDate", column: "last_audit_date", readOnly: true },
        ],
    },
    products: {
        noun: "product",
        uniqueField: { name: "sku", message: "Another product already has this SKU." },
        fields: [
            { name: "sku", column: "sku" },
            { name: "name", column: "name" },
            { name: "ours", column: "ours", serialize: Number, deserialize: Boolean },
        ],
    },
    campaigns: {
        noun: "campaign",
        fields: [
            { name: "name", column: "name" },
            { name: "startDate", column: "start_date" },
            { name: "endDate", column: "end_date" },
        ],
    },
    competitors: {
        noun: "competitor",
        fields: [{ name: "name", column: "name" }],
    },
};

export const TERRITORY_RESOURCES = Object.keys(territoryDefinitions);

/** Returns an object that maps each resource name to `buildValue(resource, definition)`. */
export const mapTerritoryDefinitions = buildValue =>
    Object.fromEntries(
        TERRITORY_RESOURCES.map(resource => [
            resource,
            buildValue(resource, territoryDefinitions[resource]),
        ]),
    );
