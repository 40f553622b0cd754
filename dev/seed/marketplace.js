export async function seedMarketplace() {}

export async function seedJoinableLesson() {}
