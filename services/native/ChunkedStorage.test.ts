import { FakeRowStorage } from '../../test/fakes/FakeStorage';
import { ChunkedStorage } from './ChunkedStorage';

const LARGE_VALUE = '夜'.repeat(1_200_000);

function createStorage() {
  const rows = new FakeRowStorage();
  return { rows, storage: new ChunkedStorage(rows) };
}

describe('ChunkedStorage', () => {
  it.each([
    { name: 'an empty value', value: '' },
    { name: 'a value of several chunks', value: LARGE_VALUE },
  ])('reads back $name', async ({ value }) => {
    const { storage } = createStorage();

    await storage.setItem('releases', value);

    expect(await storage.getItem('releases')).toBe(value);
  });

  it('reads null for an unknown key', async () => {
    expect(await createStorage().storage.getItem('releases')).toBeNull();
  });

  it('ends a chunk before a surrogate pair', async () => {
    const { rows, storage } = createStorage();

    await storage.setItem('releases', `${'x'.repeat(499_999)}🎵`);

    expect(rows.values.get('chunk/1/releases')).toBe('🎵');
  });

  it('lists no chunk as a key', async () => {
    const { storage } = createStorage();

    await storage.setItem('releases', LARGE_VALUE);

    expect(await storage.getAllKeys()).toEqual(['releases']);
  });

  it('leaves no row of a value that shrank before its removal', async () => {
    const { rows, storage } = createStorage();
    await storage.setItem('releases', LARGE_VALUE);
    await storage.setItem('releases', '[]');

    await storage.removeItem('releases');

    expect(rows.values.size).toBe(0);
  });

  it('removes 1,000 keys in two statements', async () => {
    const { rows, storage } = createStorage();
    const removeMany = jest.spyOn(rows, 'removeMany');

    await storage.removeMany(
      Array.from({ length: 1_000 }, (_, index) => `query/${index}`),
    );

    expect(removeMany.mock.calls.map(([keys]) => keys.length)).toEqual([
      900, 100,
    ]);
  });

  it('runs concurrent calls in order', async () => {
    const { storage } = createStorage();

    storage.setItem('writes', 'first');
    storage.setItem('writes', 'second');

    expect(await storage.getItem('writes')).toBe('second');
  });

  it('continues after a failed write', async () => {
    const { rows, storage } = createStorage();
    jest.spyOn(rows, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    await storage.setItem('writes', 'first').catch(() => {});

    await storage.setItem('writes', 'second');

    expect(await storage.getItem('writes')).toBe('second');
  });
});
