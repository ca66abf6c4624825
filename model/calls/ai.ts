export const aiCalls = {};
