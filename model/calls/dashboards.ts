export const dashboardCalls = {};
