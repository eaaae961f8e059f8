// A case's `build(target, own)` returns a request that cites the records of the `target` sample
// and takes everything else from the caller's `own` sample. Its `statuses` are those expected for
// a `colleague` (another rep) and an `outsider` (another organisation's supervisor), or null for
// a public route.

export const SCOPED = { colleague: 200, outsider: 200 };
export const SHARED_IN_ORGANISATION = { colleague: 200, outsider: 404 };
export const PRIVATE = { colleague: 404, outsider: 404 };
export const PRIVATE_REFERENCE = { colleague: 422, outsider: 422 };
// A colleague may cite the organisation's products and campaigns, so only the outsider is tested.
export const SHARED_REFERENCE = { outsider: 422 };
export const DUPLICATE_ID = { colleague: 409, outsider: 409 };
export const SUPERVISOR_SCOPED = { colleague: 403, outsider: 200 };
export const SUPERVISOR_CREATE = { colleague: 403, outsider: 201 };
export const SUPERVISOR_PRIVATE = { colleague: 403, outsider: 404 };
export const SUPERVISOR_REFERENCE = { colleague: 403, outsider: 422 };

export const getReference = ({ user, items }, name) =>
    ({
        userId: user.id,
        assignedUserId: user.id,
        outletId: items.outlets.id,
        distributorId: items.distributors.id,
        productId: items.products.id,
        q: user.name,
    })[name];

export const defineCase = (route, statuses, variant = "", build = () => ({})) => ({
    route,
    statuses,
    variant,
    build,
});

/** Returns one case without a filter, and one for each of `filterNames` set to the target. */
export const defineListCases = (route, statuses, filterNames, { params, query } = {}) => [
    defineCase(route, statuses, "", () => ({ params, query })),
    ...filterNames.map(name =>
        defineCase(route, statuses, name, target => ({
            params,
            query: { ...query, [name]: getReference(target, name) },
        })),
    ),
];

export const defineIdCase = (route, statuses, getRecord, body) =>
    defineCase(route, statuses, "", target => ({ params: { id: getRecord(target).id }, body }));

export const defineBodyCase = (route, statuses, variant, buildBody) =>
    defineCase(route, statuses, variant, (target, own) => ({ body: buildBody(target, own) }));

export const definePublicCase = (route, buildBody) => defineBodyCase(route, null, "", buildBody);
