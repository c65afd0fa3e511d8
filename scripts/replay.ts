/** `npm run replay`: prints what the flight display shows during a trace, as CSV. */
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { type DisplayRow, replayDisplay } from "@/scripts/replayDisplay";
import { readSensorTrace, TraceFileError } from "@/scripts/replayTraceFiles";

const USAGE = "Usage: npm run replay -- <trace_directory> [--mount fixed|yoke]";

const COMMAND_SCHEMA = z.object({
  positionals: z.tuple([z.string().min(1)]),
  values: z.strictObject({ mount: z.enum(["fixed", "yoke"]).optional() }),
});

const COLUMNS: Record<string, (row: DisplayRow) => string | undefined> = {
  time_s: (row) => String(row.timeS),
  roll_deg: (row) => row.rollDeg.toFixed(3),
  pitch_deg: (row) => row.pitchDeg.toFixed(3),
  attitude_status: (row) => row.status,
  speed_kt: (row) => row.speedKt?.toFixed(2),
  track_true_deg: (row) => row.trueTrackDeg?.toFixed(2),
  altitude_ft: (row) => row.altitudeFt?.toFixed(1),
  vertical_speed_fpm: (row) => row.verticalSpeedFpm?.toFixed(0),
  flight_path_deg: (row) => row.flightPathDeg?.toFixed(2),
};

function formatCsv(rows: DisplayRow[]): string {
  const cellRows = rows.map((row) => Object.values(COLUMNS).map((formatCell) => formatCell(row)));
  return [Object.keys(COLUMNS), ...cellRows].map((cells) => cells.join(",")).join("\n");
}

/** Returns the exit code. */
async function runReplay(): Promise<number> {
  const command = COMMAND_SCHEMA.safeParse(
    parseArgs({ options: { mount: { type: "string" } }, strict: false })
  );
  if (!command.success) {
    console.error(USAGE);
    return 2;
  }
  const { positionals, values } = command.data;
  try {
    // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
    const trace = readSensorTrace(resolve(process.env.INIT_CWD ?? ".", positionals[0]));
    console.log(formatCsv(await replayDisplay(trace, values.mount)));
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
runReplay().then((exitCode) => {
  process.exitCode = exitCode;
});
