import { inverse, Matrix } from "ml-matrix";
import { createAlignedFilter } from "@/domain/attitude/alignment";
import { expandJacobian, STATE_BLOCKS, STATE_SIZE } from "@/domain/attitude/filterState";
import {
  prepareCorrection,
  resetUncertainty,
  rotateBlockCovariance,
  transformCovariance,
} from "@/domain/attitude/kalmanFilter";
import { createRotation, IDENTITY_ROTATION } from "@/domain/attitude/vectorMath";

/** Dense, symmetric and positive definite. */
const COVARIANCE = Matrix.from1DArray(
  STATE_SIZE,
  STATE_SIZE,
  Array.from({ length: STATE_SIZE ** 2 }, (_, index) => Math.sin(index ** 2))
).gram();

function createFilter() {
  return { ...createAlignedFilter(IDENTITY_ROTATION, false), covariance: COVARIANCE.clone() };
}

describe("prepareCorrection", () => {
  const sigma = 0.5;
  const measurements = [
    { residual: 0.3, jacobian: { velocity: [1, 0, 0], gpsLatency: [-2] } },
    { residual: -0.7, jacobian: { velocity: [0, 1, 0], attitude: [4, 0, 1] } },
  ];
  const jacobian = new Matrix(measurements.map((row) => expandJacobian(row.jacobian)));
  const residuals = Matrix.columnVector(measurements.map((row) => row.residual));
  const residualWeights = inverse(
    jacobian
      .mmul(COVARIANCE)
      .mmul(jacobian.transpose())
      .add(Matrix.eye(2, 2, sigma ** 2))
  );
  const gain = COVARIANCE.mmul(jacobian.transpose()).mmul(residualWeights);

  test("reports the Mahalanobis distance of the residuals", () => {
    const expected = Math.sqrt(residualWeights.mmul(residuals).dot(residuals));

    expect(prepareCorrection(createFilter(), measurements, sigma).residualSigmas).toBeCloseTo(
      expected,
      10
    );
  });

  test("moves the state by K r", () => {
    const filter = createFilter();
    prepareCorrection(filter, measurements, sigma).apply();

    expect(filter.state.altitudeM).toBeCloseTo(
      gain.mmul(residuals).get(STATE_BLOCKS.altitude[0], 0),
      10
    );
  });

  test("reduces the covariance by K H P", () => {
    const filter = createFilter();
    prepareCorrection(filter, measurements, sigma).apply();

    const expected = Matrix.sub(COVARIANCE, gain.mmul(jacobian).mmul(COVARIANCE));
    expect(expected.sub(filter.covariance).norm()).toBeLessThan(1e-10);
  });
});

describe("transformCovariance", () => {
  test("gives F P Fᵀ", () => {
    const row = { altitude: [1], downVelocity: [-0.25] };
    const filter = createFilter();
    transformCovariance(filter, { altitude: [row] });

    const transition = Matrix.eye(STATE_SIZE).setRow(STATE_BLOCKS.altitude[0], expandJacobian(row));
    const expected = transition.mmul(COVARIANCE).mmul(transition.transpose());
    expect(expected.sub(filter.covariance).norm()).toBeLessThan(1e-10);
  });
});

describe("rotateBlockCovariance", () => {
  test("moves the correlations of x to y in a quarter turn about z", () => {
    const [x, y] = STATE_BLOCKS.gyroBias;
    const filter = createFilter();
    rotateBlockCovariance(filter, "gyroBias", createRotation([0, 0, Math.PI / 2]));

    expect(filter.covariance.get(y, 0)).toBeCloseTo(COVARIANCE.get(x, 0), 10);
  });
});

describe("resetUncertainty", () => {
  test("sets the variance and removes the correlations", () => {
    const filter = createFilter();
    resetUncertainty(filter, { altitude: 3 });

    const expected = expandJacobian({ altitude: [9] });
    expect(filter.covariance.getRow(STATE_BLOCKS.altitude[0])).toEqual(expected);
    expect(filter.covariance.getColumn(STATE_BLOCKS.altitude[0])).toEqual(expected);
  });
});
