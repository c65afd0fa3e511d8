import { simulateTrace } from "@/benchmarks/attitude/faultCases";

/** 50 s at 97 kt with the default sensor noise. `modifyFix` returns the fields that a fault changes. */
export function simulateCruise({ modifyFix = (_fix) => ({}), ...plan } = {}) {
  const trace = simulateTrace({ durationS: 50, airspeedMps: 50, imuRateHz: 30, ...plan });
  return { ...trace, fixes: trace.fixes.map((fix) => ({ ...fix, ...modifyFix(fix) })) };
}
