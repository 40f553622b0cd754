export async function seedHomework() {}
