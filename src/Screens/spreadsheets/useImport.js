import { useMutation } from "@tanstack/react-query";
import { IMPORT_TOO_LARGE_MESSAGE } from "../../../rules/imports.js";
import { MAX_IMPORT_BYTES } from "../../../rules/limits.js";
import { postImport } from "../../Api/spreadsheets.js";
import { showToast } from "../../Components/index.js";
import { useDevice } from "../../Device/DeviceContext.js";
import { useRefreshLists } from "../../stores/lists.js";
import { useApi } from "../../stores/session.js";

/** `preview` is a dry run; `commit` repeats it with the same file, encoding and columns. */
export const useImport = kind => {
    const api = useApi();
    const { documents } = useDevice();
    const refreshLists = useRefreshLists();

    const preview = useMutation({
        mutationFn: options => postImport(api, { ...options, kind, dryRun: true }),
    });
    const commit = useMutation({
        mutationFn: () => postImport(api, { ...preview.variables, kind, dryRun: false }),
        onSuccess: () => refreshLists(),
    });

    const updatePreview = changedOptions => {
        commit.reset();
        preview.mutate({ ...preview.variables, ...changedOptions });
    };

    const chooseFile = async () => {
        const file = await documents.pickSpreadsheet();
        if (file?.size > MAX_IMPORT_BYTES) {
            showToast(IMPORT_TOO_LARGE_MESSAGE, { tone: "error" });
        } else if (file) {
            updatePreview({ file, encoding: "utf-8", columns: {} });
        }
    };

    return { preview, commit, updatePreview, chooseFile };
};
