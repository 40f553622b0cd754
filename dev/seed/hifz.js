export async function seedHifz() {}
