/**
 * The indexes of the vertices of a polyline that passes within toleranceMv of every sample. This is
 * the fan algorithm: a segment grows while its slope suits each sample that it skips.
 */
export function simplifySamples(samples: Float32Array, toleranceMv: number): number[] {
  const indexes = [0];
  let originIndex = 0;
  let minSlope = -Infinity;
  let maxSlope = Infinity;
  for (let index = 1; index < samples.length - 1; index += 1) {
    const originMv = samples[originIndex] ?? 0;
    const riseMv = (samples[index] ?? 0) - originMv;
    const sampleCount = index - originIndex;
    minSlope = Math.max(minSlope, (riseMv - toleranceMv) / sampleCount);
    maxSlope = Math.min(maxSlope, (riseMv + toleranceMv) / sampleCount);

    const nextSlope = ((samples[index + 1] ?? 0) - originMv) / (sampleCount + 1);
    if (nextSlope >= minSlope && nextSlope <= maxSlope) continue;
    indexes.push(index);
    originIndex = index;
    minSlope = -Infinity;
    maxSlope = Infinity;
  }
  indexes.push(samples.length - 1);
  return indexes;
}
