export const liveCall = {};
