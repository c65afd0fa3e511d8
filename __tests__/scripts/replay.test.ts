import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { replayTrace } from "@/scripts/replayTrace";
import { readSensorTrace } from "@/scripts/replayTraceFiles";

const IMU_HEADER =
  "time_s,gyro_x_rad_s,gyro_y_rad_s,gyro_z_rad_s,accel_x_m_s2,accel_y_m_s2,accel_z_m_s2";
const GPS_HEADER = "time_s,altitude_msl_m,speed_m_s,track_true_deg,accuracy_m";
/** 2 s at rest, with 45° of right roll. */
const IMU_ROWS = Array.from({ length: 100 }, (_, index) => `${index / 50},0,0,0,0,-6.93,-6.93`);

let traceDirectory: string;

function writeTraceFile(fileName, lines) {
  writeFileSync(join(traceDirectory, fileName), gzipSync(lines.join("\n")));
}

function runReplay(...commandArguments) {
  const command = [require.resolve("tsx/cli"), "scripts/replay.ts", ...commandArguments];
  return spawnSync(process.execPath, command, { encoding: "utf8" });
}

beforeEach(() => {
  traceDirectory = mkdtempSync(join(tmpdir(), "kitglass-trace-"));
  writeTraceFile("imu.csv.gz", [IMU_HEADER, ...IMU_ROWS]);
  writeTraceFile("gps.csv.gz", [GPS_HEADER, "0.2,250,0,,4", "1.2,250,0,,4"]);
});

afterEach(() => rmSync(traceDirectory, { recursive: true }));

describe("the replay command", () => {
  test("prints a header and one row per IMU sample", () => {
    const { status, stdout } = runReplay(traceDirectory);

    const [header, ...rows] = stdout.trimEnd().split("\n");
    expect(status).toBe(0);
    expect(header).toBe(
      "time_s,roll_deg,pitch_deg,attitude_status,speed_kt,track_true_deg,altitude_ft,vertical_speed_fpm,flight_path_deg"
    );
    expect(rows).toHaveLength(IMU_ROWS.length);
    expect(rows.at(-1)).toBe("1.98,45.000,0.000,aided,0.00,,820.2,,");
  });

  test("names a missing file and exits with 1", () => {
    rmSync(join(traceDirectory, "gps.csv.gz"));

    expect(runReplay(traceDirectory)).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringContaining("gps.csv.gz"),
    });
  });

  test.each([
    ["no directory", []],
    ["an unknown mount", ["trace", "--mount", "kneeboard"]],
    ["an unknown option", ["trace", "--yoke"]],
  ])("prints its usage and exits with 2 for %s", (_name, commandArguments) => {
    expect(runReplay(...commandArguments)).toMatchObject({
      status: 2,
      stderr: expect.stringContaining("Usage"),
    });
  });
});

describe("readSensorTrace", () => {
  test.each([
    ["no content", [], /imu\.csv\.gz: the header lacks time_s/],
    ["no rows", [IMU_HEADER], /imu\.csv\.gz: the file has no data rows/],
    ["a short row", [IMU_HEADER, "0,0,0"], /imu\.csv\.gz: .*line 2/],
    [
      "text for a number",
      [IMU_HEADER, "0,0,x,0,0,0,-9.8"],
      /imu\.csv\.gz: gyro_y_rad_s in data row 1/,
    ],
    [
      "an empty reading",
      [IMU_HEADER, "0,0,0,0,,0,-9.8"],
      /imu\.csv\.gz: accel_x_m_s2 in data row 1/,
    ],
    ["a time of NaN", [IMU_HEADER, "NaN,0,0,0,0,0,-9.8"], /imu\.csv\.gz: time_s in data row 1/],
  ])("names a file that has %s", (_name, lines, expectedMessage) => {
    writeTraceFile("imu.csv.gz", lines);

    expect(() => readSensorTrace(traceDirectory)).toThrow(expectedMessage);
  });

  test("names a file that is not gzipped", () => {
    writeFileSync(join(traceDirectory, "gps.csv.gz"), GPS_HEADER);

    expect(() => readSensorTrace(traceDirectory)).toThrow(/gps\.csv\.gz/);
  });

  test("keeps a non-finite reading, for the estimator to drop", () => {
    writeTraceFile("imu.csv.gz", [IMU_HEADER, "0,nan,-Infinity,0,0,0,-9.8"]);

    expect(readSensorTrace(traceDirectory).imuSamples[0].angularRateRadPerS).toEqual([
      Number.NaN,
      Number.NaN,
      0,
    ]);
  });

  test("reads an empty track as null", () => {
    expect(readSensorTrace(traceDirectory).fixes[0].trueTrackDeg).toBeNull();
  });

  test("accepts a trace without fixes", () => {
    writeTraceFile("gps.csv.gz", [GPS_HEADER]);

    expect(readSensorTrace(traceDirectory).fixes).toEqual([]);
  });
});

describe("replayTrace", () => {
  test("feeds samples and fixes in time order", () => {
    const calls: string[] = [];
    replayTrace(
      {
        imuSamples: [{ timeS: 3 }, { timeS: 1 }, { timeS: 2 }],
        fixes: [{ timeS: 2, speedMps: 0 }],
      },
      {
        addImuSample: ({ timeS }) => calls.push(`imu ${timeS}`),
        addGpsMeasurement: ({ timeS }) => calls.push(`gps ${timeS}`),
        getEstimate: () => ({}),
      }
    );

    expect(calls).toEqual(["imu 1", "gps 2", "imu 2", "imu 3"]);
  });
});
