const STATE = { maneuver: 'left', distance: '300 m', road: '建国路', arrival: '10:42', progress: 0.4 } as const;

function loadWith(native: object | null) {
  jest.resetModules();
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => native }));
  return jest.requireActual<typeof import('../liveActivity')>('../liveActivity').liveActivity;
}

test('an end waits for a start that is under way, even one that fails', async () => {
  const calls: unknown[] = [];
  const liveActivity = loadWith({
    async start({ symbol }: { symbol: string }) {
      await new Promise((resolve) => setTimeout(resolve));
      calls.push(symbol);
      throw new Error('refused');
    },
    end: async () => calls.push('end'),
  });
  await Promise.allSettled([liveActivity.start(STATE), liveActivity.end()]);
  expect(calls).toEqual(['arrow.turn.up.left', 'end']);
});

test('nothing happens on a device without the module', async () => {
  const { start, update, end } = loadWith(null);
  await expect(Promise.all([start(STATE), update(STATE), end()])).resolves.toEqual([undefined, undefined, undefined]);
});
