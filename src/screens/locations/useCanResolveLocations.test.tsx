import { renderHook } from '@testing-library/react-native';

import { useCanResolveLocations } from './useCanResolveLocations';

test('useCanResolveLocations is false in the first render and true in the next', async () => {
  const results: boolean[] = [];
  await renderHook(() => results.push(useCanResolveLocations()));
  expect(results).toEqual([false, true]);
});
