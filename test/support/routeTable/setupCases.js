import { TERRITORY_RESOURCES } from "../../../server/queries/territoryDefinitions.js";
import { TEST_PASSWORD } from "../accounts.js";
import { buildItem } from "../territory.js";
import {
    defineBodyCase,
    defineCase,
    defineIdCase,
    defineListCases,
    definePublicCase,
    getReference,
    PRIVATE,
    SCOPED,
    SHARED_IN_ORGANISATION,
    SUPERVISOR_CREATE,
    SUPERVISOR_PRIVATE,
    SUPERVISOR_REFERENCE,
    SUPERVISOR_SCOPED,
} from "./defineCases.js";

export const accountCases = [
    definePublicCase("GET /health", () => undefined),
    definePublicCase("POST /auth/signup", () => ({
        orgName: "Delta",
        name: "Dina",
        email: "dina@example.test",
        password: TEST_PASSWORD,
    })),
    definePublicCase("POST /auth/login", ({ user }) => ({
        email: user.email,
        password: TEST_PASSWORD,
    })),
    definePublicCase("POST /auth/accept", ({ user }) => ({
        email: user.email,
        code: "0000-0000-0000",
        password: TEST_PASSWORD,
    })),
    definePublicCase("POST /auth/refresh", ({ account }) => ({
        refreshToken: account.refreshToken,
    })),
    definePublicCase("POST /auth/logout", () => ({ refreshToken: "unknown" })),
    definePublicCase("POST /auth/forgot", ({ user }) => ({ email: user.email })),
    defineCase("GET /me", SCOPED),
    ...defineListCases("GET /users", SUPERVISOR_SCOPED, ["q"]),
    defineBodyCase("POST /users/invite", SUPERVISOR_CREATE, "", () => ({
        email: "new@example.test",
        name: "New",
        role: "rep",
    })),
    defineIdCase("PATCH /users/:id", SUPERVISOR_PRIVATE, ({ user }) => user, { name: "Renamed" }),
];

const defineResourceCases = resource => {
    const getItem = ({ items }) => items[resource];
    const readStatuses = resource === "outlets" ? PRIVATE : SHARED_IN_ORGANISATION;
    const references =
        { srs: ["distributorId"], outlets: ["distributorId", "assignedUserId"] }[resource] ?? [];
    const buildBody = (sample, name) => buildItem(resource, { [name]: getReference(sample, name) });
    return [
        ...defineListCases(`GET /${resource}`, SCOPED, ["q", ...references]),
        defineIdCase(`GET /${resource}/:id`, readStatuses, getItem),
        defineIdCase(`PATCH /${resource}/:id`, SUPERVISOR_PRIVATE, getItem, { name: "Renamed" }),
        defineIdCase(`DELETE /${resource}/:id`, SUPERVISOR_PRIVATE, getItem),
        defineBodyCase(`POST /${resource}`, SUPERVISOR_CREATE, "", (_target, own) =>
            buildBody(own, "distributorId"),
        ),
        ...references.flatMap(name => [
            defineBodyCase(`POST /${resource}`, SUPERVISOR_REFERENCE, name, target =>
                buildBody(target, name),
            ),
            defineCase(`PATCH /${resource}/:id`, SUPERVISOR_REFERENCE, name, (target, own) => ({
                params: { id: getItem(own).id },
                body: buildBody(target, name),
            })),
        ]),
    ];
};

const buildAssignment = ({ items }, { user }) => ({
    outletIds: [items.outlets.id],
    userId: user.id,
});

export const territoryCases = [
    ...TERRITORY_RESOURCES.flatMap(defineResourceCases),
    defineCase("GET /changes", SCOPED),
    defineBodyCase("POST /outlets/assign", SUPERVISOR_REFERENCE, "outletIds", buildAssignment),
    defineBodyCase("POST /outlets/assign", SUPERVISOR_REFERENCE, "userId", (target, own) =>
        buildAssignment(own, target),
    ),
    defineBodyCase("POST /outlets/schedule", SUPERVISOR_REFERENCE, "outletIds", ({ items }) => ({
        outletIds: [items.outlets.id],
        visitWeekdays: [1],
    })),
];
