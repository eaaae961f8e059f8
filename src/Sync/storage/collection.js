/**
 * Returns a stored set of items with uuid ids, hashed into `bucketCount` values. Each value stays
 * small, and a changed item rewrites only its own bucket.
 */
export const createCollection = (storage, { name, bucketCount }) => {
    const allBucketNames = Array.from({ length: bucketCount }, (_, index) => `${name}/${index}`);

    const getBucketName = id => allBucketNames[parseInt(id.slice(-4), 16) % bucketCount];

    const readBuckets = async bucketNames =>
        (await storage.readValues(bucketNames)).flatMap(items => items ?? []);

    const writeBuckets = async (bucketNames, items) => {
        const buckets = new Map(bucketNames.map(bucketName => [bucketName, []]));
        for (const item of items) {
            buckets.get(getBucketName(item.id)).push(item);
        }
        const isEmpty = bucketName => buckets.get(bucketName).length === 0;
        await storage.writeValues([...buckets].filter(([bucketName]) => !isEmpty(bucketName)));
        await storage.removeValues(bucketNames.filter(isEmpty));
    };

    /** `changes` maps each changed id to its new item, or to null when it was removed. */
    const applyChanges = async changes => {
        const bucketNames = [...new Set([...changes.keys()].map(getBucketName))];
        await writeBuckets(bucketNames, mergeChanges(await readBuckets(bucketNames), changes));
    };

    return {
        readItems: () => readBuckets(allBucketNames),
        replaceItems: items => writeBuckets(allBucketNames, items),
        applyChanges,
    };
};

export const mergeChanges = (items, changes) =>
    items.filter(item => !changes.has(item.id)).concat([...changes.values()].filter(Boolean));
