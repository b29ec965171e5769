import { checkBundle } from './checkBundle';

function createBundle({
  sourcePath = '/app/src/App.tsx',
  bytecodeBytes = 7_999_999,
}) {
  return { sourcePaths: ['/app/index.js', sourcePath], bytecodeBytes };
}

describe('checkBundle', () => {
  it("accepts a library's own dev directory", () => {
    const bundle = createBundle({
      sourcePath: '/app/node_modules/library/dev/log.js',
    });

    expect(() => checkBundle(bundle, '/app')).not.toThrow();
  });

  it.each(['dev/fakes/FakeClock.ts', 'test/support/launchStores.ts'])(
    'rejects a bundle that contains %s',
    (path) => {
      const bundle = createBundle({ sourcePath: `/app/${path}` });

      expect(() => checkBundle(bundle, '/app')).toThrow(path);
    },
  );

  it('rejects 8 MB of bytecode', () => {
    const bundle = createBundle({ bytecodeBytes: 8_000_000 });

    expect(() => checkBundle(bundle, '/app')).toThrow('received 8000000');
  });

  it('rejects source paths from another project directory', () => {
    expect(() => checkBundle(createBundle({}), '/other')).toThrow(
      'must include index.js',
    );
  });
});
