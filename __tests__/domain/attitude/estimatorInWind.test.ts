import {
  getPeakErrorDeg,
  getStatusSequence,
  runFlight,
} from "@/__tests__/domain/attitude/simulatedFlight";
import { createCaseRandom } from "@/benchmarks/attitude/faultCases";
import { createHeadwindFlight } from "@/benchmarks/attitude/randomFlights";

describe.each([
  ["stands still after cruise", 40, 0],
  ["drifts backward", 30, -4],
])(
  "an aircraft in a 40 kt wind that %s and turns away",
  (_name, cruiseSpeedMps, groundSpeedMps) => {
    let results = [];
    beforeAll(() => {
      results = runFlight(
        createHeadwindFlight(createCaseRandom(1), cruiseSpeedMps, groundSpeedMps)
      );
    });

    test("keeps its horizon within 2°", () => {
      expect(getPeakErrorDeg(results, 20)).toBeLessThan(2);
    });

    test("raises no flag", () => {
      expect(getStatusSequence(results, 20)).toEqual(["aided"]);
    });
  }
);
