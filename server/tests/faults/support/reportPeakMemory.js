// Preloaded into an instance with `node --import`.
process.on('exit', () => {
  const peakMegabytes = process.resourceUsage().maxRSS / 1024;
  process.stdout.write(`${JSON.stringify({ peakMegabytes })}\n`);
});
