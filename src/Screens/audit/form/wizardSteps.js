/** Each step edits the form section of its `name`. A list section maps row ids to rows. */
export const WIZARD_STEPS = [
    { name: "shelf", title: "Shelf visibility", isList: false },
    { name: "placements", title: "Product placement", isList: true },
    { name: "competitors", title: "Competitor analysis", isList: true },
    { name: "stock", title: "Stock count", isList: true },
    { name: "damages", title: "Damaged and expired", isList: true },
    { name: "promos", title: "Promotions", isList: true },
    { name: "feedback", title: "Feedback", isList: false },
    { name: "followUp", title: "Follow-up", isList: false },
];

export const REVIEW_STEP_INDEX = WIZARD_STEPS.length;

export const getStepIndex = name => WIZARD_STEPS.findIndex(step => step.name === name);
