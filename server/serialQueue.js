/** Returns `enqueue(key, task)`, which runs tasks that share a key one at a time, in order. */
export const createSerialQueue = () => {
    const tailsByKey = new Map();

    return (key, task) => {
        const result = (tailsByKey.get(key) ?? Promise.resolve()).then(() => task());
        const tail = Promise.allSettled([result]).then(() => {
            if (tailsByKey.get(key) === tail) {
                tailsByKey.delete(key);
            }
        });
        tailsByKey.set(key, tail);
        return result;
    };
};
