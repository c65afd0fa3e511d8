/** `npm run replay -- <trace_directory>`: prints the app's attitude estimates for a trace as CSV. */
import { resolve } from "node:path";
import { createAttitudeEstimator } from "@/domain/attitude/attitudeEstimator";
import { replayTrace } from "@/scripts/replayTrace";
import { readSensorTrace, TraceFileError } from "@/scripts/replayTraceFiles";

function printEstimates(traceDirectory: string): void {
  const rows = replayTrace(readSensorTrace(traceDirectory), createAttitudeEstimator()).map(
    ({ timeS, rollDeg, pitchDeg, status }) =>
      `${timeS},${rollDeg.toFixed(3)},${pitchDeg.toFixed(3)},${status}`
  );
  console.log(["time_s,roll_deg,pitch_deg,attitude_status", ...rows].join("\n"));
}

/** Returns the exit code. */
function runReplay([traceDirectory, ...extraArguments]: string[]): number {
  if (!traceDirectory || extraArguments.length > 0) {
    console.error("Usage: npm run replay -- <trace_directory>");
    return 2;
  }
  try {
    // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
    printEstimates(resolve(process.env.INIT_CWD ?? ".", traceDirectory));
    return 0;
  } catch (error) {
    if (!(error instanceof TraceFileError)) {
      throw error;
    }
    console.error(error.message);
    return 1;
  }
}

process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  // A reader such as `head` may close the pipe early.
  if (error.code !== "EPIPE") {
    throw error;
  }
});
process.exitCode = runReplay(process.argv.slice(2));
