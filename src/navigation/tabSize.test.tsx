import { countTabComponents } from '../../test/helpers/countTabComponents';

test('no tab mounts more components with 2,000 sessions than with 200', async () => {
  const { smallHistoryCounts, largeHistoryCounts } = await countTabComponents();
  expect(largeHistoryCounts).toEqual(smallHistoryCounts);
});
