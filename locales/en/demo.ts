export const demo = {
  explore: 'Explore demo',
  exploreHint: 'A sample company, apart from your data',
  banner: 'You’re exploring a read-only demo',
  sampleData: 'Sample data',
  exit: 'Exit demo',
};
