// Steps of the audit wizard, for screen tests. `phone` is the object that `openPhone` returns.
import { REVIEW_STEP_INDEX, WIZARD_STEPS } from "../../src/Screens/audit/form/wizardSteps.js";
import { openOutlet, takePhoto } from "./workingDay.js";

const getProgressBar = phone => phone.getByRole("progressbar", "Audit progress");

const chooseAnswer = (phone, question, answer) =>
    phone
        .getByRole("radiogroup", question)
        .getByRole("radio", { name: answer, exact: true })
        .click();

/** Starts on the Dashboard with an open day, and ends on the first step. */
export const startAudit = async (phone, outletName) => {
    await openOutlet(phone, outletName);
    await phone.tap("Start Audit");
    await getProgressBar(phone).waitFor();
};

const advanceToStepIndex = async (phone, targetIndex) => {
    const currentIndex = Number(await getProgressBar(phone).getAttribute("aria-valuenow"));
    for (let index = currentIndex; index < targetIndex; index += 1) {
        await phone.tap("Next");
    }
};

/** Taps Next until the step titled `title`, such as "Stock count", is open. */
export const advanceToStep = (phone, title) =>
    advanceToStepIndex(
        phone,
        WIZARD_STEPS.findIndex(step => step.title === title),
    );

export const advanceToReview = phone => advanceToStepIndex(phone, REVIEW_STEP_INDEX);

export const fillShelf = async (phone, { ourFacings = 6, totalFacings = 10 } = {}) => {
    await phone.fillField("Our facings", String(ourFacings));
    await phone.fillField("Total facings", String(totalFacings));
    await chooseAnswer(phone, "Shelf compliant", "Yes");
};

/** Adds the audit's only damage line, with a photo. `reason` is "Damaged" or "Expired". */
export const addDamageLine = async (
    phone,
    { productName, reason = "Damaged", quantity = 2, expiryDate },
) => {
    await phone.tap("Add product");
    await phone.page.getByRole("radio", { name: productName }).click();
    await phone.fillField("Quantity", String(quantity));
    await chooseAnswer(phone, "Reason", reason);
    if (expiryDate) {
        await phone.tap(/^Expiry date/);
        await phone.pickDate(expiryDate);
    }
    await takePhoto(phone, "Add damage photo");
};

const STEP_FILLERS = {
    placements: async (phone, productNames) => {
        for (const name of productNames) {
            await chooseAnswer(phone, `Eye level: ${name}`, "Yes");
            await chooseAnswer(phone, `Planogram met: ${name}`, "No");
        }
    },
    competitors: async (phone, { brand, product, price }) => {
        await phone.tap("Add competitor");
        await phone.fillField("Brand", brand);
        await phone.fillField("Product", product);
        await phone.fillField("Price", String(price));
    },
    stock: async (phone, shelfCounts) => {
        for (const [name, count] of Object.entries(shelfCounts)) {
            await phone.fillField(`Shelf: ${name}`, String(count));
        }
    },
    damages: addDamageLine,
    promos: async (phone, campaignNames) => {
        for (const name of campaignNames) {
            await chooseAnswer(phone, `Visible: ${name}`, "Yes");
            await chooseAnswer(phone, `POSM present: ${name}`, "No");
        }
    },
    feedback: async (phone, { rating, comment = "" }) => {
        await phone.tap(`${rating} of 5`, "radio");
        await phone.fillField("Comment", comment);
    },
    followUp: async (phone, { dueDate, task }) => {
        await phone.tap(/^Follow-up date/);
        await phone.pickDate(dueDate);
        await phone.fillField("Task", task);
    },
};

/**
 * Starts on the first step and ends on the review. `answers` holds the argument of `fillShelf`
 * under `shelf`, and those of STEP_FILLERS by step name; a step without one is left blank.
 */
export const fillAudit = async (phone, answers = {}) => {
    await fillShelf(phone, answers.shelf);
    await phone.tap("Next");
    for (const { name } of WIZARD_STEPS.slice(1)) {
        if (answers[name]) {
            await STEP_FILLERS[name](phone, answers[name]);
        }
        await phone.tap("Next");
    }
};

const waitForWizardToClose = phone => getProgressBar(phone).waitFor({ state: "detached" });

/** Starts on the review and ends on the screen that offers the next stop. */
export const submitAudit = async phone => {
    await phone.tap("Submit");
    await waitForWizardToClose(phone);
};
