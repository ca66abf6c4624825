export const LIMITS = {
  title: 80,
  caption: 120,
  widgets: 100,
  layoutBytes: 700_000,
  tags: 8,
  versions: 50,
  deletedDays: 30,
};
