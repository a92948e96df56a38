import { createFakeBookSource, createFakeCatalog } from '@dev/fakes/fakeReferenceSources';

import { requestMatches, RequestTimeoutError } from './requests';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSources(mode) {
  return { referenceCatalog: createFakeCatalog(mode), bookSource: createFakeBookSource(mode) };
}

test.each(['warlord', 'work'])('a slow search for a %s is rejected at 10 s', async (kind) => {
  const onError = jest.fn();
  void requestMatches(createSources('slow'), kind, '信長').catch(onError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.any(RequestTimeoutError));
});

test.each(['warlord', 'work'])('the error of a search for a %s is passed on', async (kind) => {
  await expect(requestMatches(createSources('error'), kind, '信長')).rejects.toThrow('mode=error');
});

test('an answered request leaves no timer behind', async () => {
  await requestMatches(createSources('fake'), 'warlord', '信長');
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
