import { useMemo } from "react";

/** Returns a copy of `value`, without functions, whose identity changes only with its content. */
export const useStableData = value => {
    const json = JSON.stringify(value);
    return useMemo(() => JSON.parse(json), [json]);
};
