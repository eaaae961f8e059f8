import Notice from "../content/Notice.jsx";
import { createRetryAction } from "./createRetryAction.js";
import { describeError } from "./describeError.js";

/** Shown above saved data when the latest request failed. ConnectionStrip covers being offline. */
const RefreshErrorNotice = ({ query }) =>
    query.error && !query.error.isOffline ? (
        <Notice
            tone="warning"
            title="This may be out of date"
            message={describeError(query.error)}
            action={createRetryAction(query.refetch)}
        />
    ) : null;

export default RefreshErrorNotice;
