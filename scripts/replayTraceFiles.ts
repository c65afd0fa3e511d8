import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import type { GpsMeasurement, ImuSample } from "@/types/attitude";

export interface SensorTrace {
  imuSamples: ImuSample[];
  fixes: GpsMeasurement[];
}

/** A trace file is missing or malformed. The message starts with its path. */
export class TraceFileError extends Error {}

export const FINITE_CELL = z.string().min(1).pipe(z.coerce.number());
/** A recording of a faulty sensor may hold these. The estimator drops such a reading. */
const NON_FINITE_CELL = z
  .string()
  .regex(/^[+-]?(nan|inf|infinity)$/i)
  .transform(() => Number.NaN);
const READING_CELL = z.union([FINITE_CELL, NON_FINITE_CELL]);
const OPTIONAL_CELL = z.union([READING_CELL, z.literal("").transform(() => null)]);

const IMU_ROW = z.object({
  time_s: FINITE_CELL,
  gyro_x_rad_s: READING_CELL,
  gyro_y_rad_s: READING_CELL,
  gyro_z_rad_s: READING_CELL,
  accel_x_m_s2: READING_CELL,
  accel_y_m_s2: READING_CELL,
  accel_z_m_s2: READING_CELL,
});

const GPS_ROW = z.object({
  time_s: FINITE_CELL,
  altitude_msl_m: OPTIONAL_CELL,
  speed_m_s: OPTIONAL_CELL,
  track_true_deg: OPTIONAL_CELL,
  accuracy_m: OPTIONAL_CELL,
});

function parseRows<Row extends z.ZodObject>(csv: Buffer, rowSchema: Row): z.output<Row>[] {
  const [header = [], ...records] = parse(csv, { bom: true, skip_empty_lines: true, trim: true });
  const missingColumns = Object.keys(rowSchema.shape).filter((name) => !header.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(`the header lacks ${missingColumns.join(", ")}`);
  }
  return records.map((record, rowIndex) => {
    const cells = Object.fromEntries(header.map((name, index) => [name, record[index]]));
    const result = rowSchema.safeParse(cells);
    if (!result.success) {
      const column = String(result.error.issues[0]?.path[0]);
      throw new Error(
        `${column} in data row ${rowIndex + 1} must be a number, received "${cells[column]}"`
      );
    }
    return result.data;
  });
}

/** Reads a gzipped CSV file whose header names at least the columns of `rowSchema`. */
export function readTraceFile<Row extends z.ZodObject>(
  path: string,
  rowSchema: Row
): z.output<Row>[] {
  try {
    return parseRows(gunzipSync(readFileSync(path)), rowSchema);
  } catch (cause) {
    throw new TraceFileError(`${path}: ${(cause as Error).message}`, { cause });
  }
}

export function readSensorTrace(traceDirectory: string): SensorTrace {
  const imuPath = join(traceDirectory, "imu.csv.gz");
  const imuSamples = readTraceFile(imuPath, IMU_ROW).map(
    (row): ImuSample => ({
      timeS: row.time_s,
      angularRateRadPerS: [row.gyro_x_rad_s, row.gyro_y_rad_s, row.gyro_z_rad_s],
      specificForceMps2: [row.accel_x_m_s2, row.accel_y_m_s2, row.accel_z_m_s2],
    })
  );
  if (imuSamples.length === 0) {
    throw new TraceFileError(`${imuPath}: the file has no data rows`);
  }
  const fixes = readTraceFile(join(traceDirectory, "gps.csv.gz"), GPS_ROW).map((row) => ({
    timeS: row.time_s,
    speedMps: row.speed_m_s ?? Number.NaN,
    trueTrackDeg: row.track_true_deg,
    altitudeM: row.altitude_msl_m,
    horizontalAccuracyM: row.accuracy_m ?? Number.NaN,
  }));
  return { imuSamples, fixes };
}
