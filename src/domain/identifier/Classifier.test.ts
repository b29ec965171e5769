import { Classifier } from './Classifier';

const INPUT = new Uint8Array(224 * 224 * 3);

function createModel(outputValues = [0, 0, 0, 0]) {
  return {
    inputs: [{ dataType: 'uint8', shape: [1, 224, 224, 3] }],
    outputs: [{ dataType: 'uint8', shape: [1, 4] }],
    labelsText: 'Taxus (Yew)\r\nbackground\r\nIlex (Holly)\r\nbackground\r\n',
    run: async () => Uint8Array.from(outputValues).buffer,
  };
}

async function classifyOutput(outputValues) {
  const predictions = await new Classifier(createModel(outputValues)).classify(
    INPUT,
  );
  return predictions.map(({ commonName, confidence }) => [
    commonName,
    confidence,
  ]);
}

describe('Classifier', () => {
  it('ranks each value as a fraction of 256, without renormalizing', async () => {
    expect(await classifyOutput([32, 16, 64, 0])).toEqual([
      ['Holly', 0.25],
      ['Yew', 0.125],
      ['Not recognised', 0.0625],
    ]);
  });

  it('sums classes that share a label', async () => {
    const [top] = await classifyOutput([96, 64, 0, 64]);

    expect(top).toEqual(['Not recognised', 0.5]);
  });

  it('omits classes with zero probability', async () => {
    expect(await classifyOutput([0, 0, 128, 0])).toEqual([['Holly', 0.5]]);
  });

  it.each([
    [
      { inputs: [{ dataType: 'float32', shape: [1, 224, 224, 3] }] },
      'received float32[1, 224, 224, 3]',
    ],
    [
      { inputs: [{ dataType: 'uint8', shape: [1, 299, 299, 3] }] },
      'received uint8[1, 299, 299, 3]',
    ],
    [{ outputs: [{ dataType: 'int8', shape: [1, 4] }] }, 'received int8[1, 4]'],
    [
      { labelsText: 'background' },
      'outputs must be uint8[1, 1] or float32[1, 1]',
    ],
  ])('rejects a model with %j', (overrides, expectedMessage) => {
    expect(() => new Classifier({ ...createModel(), ...overrides })).toThrow(
      expectedMessage,
    );
  });
});
