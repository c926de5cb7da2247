export const demo = {
  explore: 'Explore demo',
  exploreHint: 'A read-only sample company',
  banner: 'You’re exploring a read-only demo',
  sampleData: 'Sample data',
  exit: 'Exit demo',
};
