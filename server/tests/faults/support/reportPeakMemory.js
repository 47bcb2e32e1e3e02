// Preloaded into an instance with `node --import`. It samples, because on Linux
// a child's maxRSS starts at the resident size of its parent.
const SAMPLE_INTERVAL_MS = 5;

let peakBytes = 0;

function sampleMemory() {
  peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
}

setInterval(sampleMemory, SAMPLE_INTERVAL_MS).unref();

process.on('exit', () => {
  sampleMemory();
  const peakMegabytes = peakBytes / 2 ** 20;
  process.stdout.write(`${JSON.stringify({ peakMegabytes })}\n`);
});
