import {runRoundTrip, type MeasureOperation} from './largeHistory';
import {createSample} from './testHistory';

const REPEAT_COUNTS = {launch: 51, submit: 51, export: 1, import: 1};

const rows: Record<string, object> = {};

const measureOperation: MeasureOperation = async (name, {calls}, operation) => {
  const durationsMs: number[] = [];
  let result;
  do {
    calls.length = 0;
    const startMs = performance.now();
    result = await operation();
    durationsMs.push(performance.now() - startMs);
    rows[name] ??= {
      callCount: calls.length,
      kilobytes: Math.round(
        calls.reduce((sum, {byteCount}) => sum + byteCount, 0) / 1000,
      ),
    };
  } while (durationsMs.length < REPEAT_COUNTS[name]);
  durationsMs.sort((first, second) => first - second);
  rows[name] = {
    ...rows[name],
    medianMs: Number(durationsMs[(durationsMs.length - 1) / 2]!.toFixed(1)),
  };
  return result;
};

async function printMeasurements(attemptCount: number) {
  const {text} = await runRoundTrip(
    createSample(attemptCount),
    measureOperation,
  );
  console.table(rows);
  console.log({
    attemptCount,
    fileKilobytes: Math.round(Buffer.byteLength(text) / 1000),
    peakResidentMegabytes: Math.round(process.resourceUsage().maxRSS / 1000),
  });
}

printMeasurements(Number(process.argv[2] ?? 100_000));
