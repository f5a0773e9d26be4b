import { sampleUntilAccepted } from './sampling';

describe('sampleUntilAccepted', () => {
  test('draws again after null', () => {
    const sample = jest.fn().mockReturnValueOnce(null).mockReturnValue(0);
    expect(sampleUntilAccepted(sample)).toBe(0);
  });

  test('throws instead of hanging when every draw is null', () => {
    expect(() => sampleUntilAccepted(() => null)).toThrow('returned null 1000 times');
  });
});
