/**
 * Sums the progress of pieces that download in parallel. Returns a function that takes a piece's
 * share of the stream (0 to 1), and returns the listener for that piece's own fraction.
 */
export function createPieceProgress(onProgress) {
  let streamFraction = 0;
  return function trackPiece(share) {
    let pieceFraction = 0;
    return (fraction) => {
      streamFraction += share * (fraction - pieceFraction);
      pieceFraction = fraction;
      onProgress(streamFraction);
    };
  };
}
