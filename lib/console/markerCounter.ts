/**
 * Returns a function that takes the successive chunks of a stream and returns how many times
 * `marker` has occurred so far. The first byte of `marker` must not recur within it.
 */
export function createMarkerCounter(marker: string): (chunk: Uint8Array) => number {
  const markerBytes = new TextEncoder().encode(marker);
  let matchedLength = 0;
  let markerCount = 0;

  return (chunk) => {
    for (const byte of chunk) {
      if (byte === markerBytes[matchedLength]) {
        matchedLength += 1;
      } else {
        matchedLength = byte === markerBytes[0] ? 1 : 0;
      }
      if (matchedLength === markerBytes.length) {
        markerCount += 1;
        matchedLength = 0;
      }
    }
    return markerCount;
  };
}
