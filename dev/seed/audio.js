export async function seedAudio() {}
