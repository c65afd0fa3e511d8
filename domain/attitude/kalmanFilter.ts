/** The covariance algebra of an error-state Kalman filter. docs/attitude.md has the equations. */
import { CholeskyDecomposition, inverse, Matrix } from "ml-matrix";
import {
  addStateError,
  type BlockName,
  expandJacobian,
  type FilterState,
  type Jacobian,
  STATE_BLOCKS,
  STATE_SIZE,
} from "@/domain/attitude/filterState";
import { AXES, rotateVectorInversely } from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";

export interface KalmanFilter {
  state: FilterState;
  covariance: Matrix;
}

/** One scalar comparison of a sensor or an assumption with the state. */
export interface Measurement {
  /** Measured value minus predicted value. */
  residual: number;
  /** Of the predicted value. */
  jacobian: Jacobian;
}

/** The rows of a transition matrix that differ from the identity, by block. */
export type Transition = Partial<Record<BlockName, readonly Jacobian[]>>;

/** A standard deviation for every component of each listed block. */
export type BlockSigmas = Partial<Record<BlockName, number>>;

/** Removes, in place, the asymmetry that rounding introduces. */
function symmetrizeMatrix(matrix: Matrix): Matrix {
  return matrix.add(matrix.transpose()).mul(0.5);
}

/** P ← F P Fᵀ */
export function transformCovariance(filter: KalmanFilter, transition: Transition): void {
  const transposed = Matrix.eye(STATE_SIZE);
  for (const [blockName, rows] of Object.entries(transition)) {
    for (const [offset, row] of rows.entries()) {
      transposed.setColumn(STATE_BLOCKS[blockName as BlockName][0] + offset, expandJacobian(row));
    }
  }
  // transposeMultiply skips the zeros of its receiver, and F is mostly zeros.
  const leftProduct = transposed.transposeMultiply(filter.covariance);
  filter.covariance = symmetrizeMatrix(transposed.transposeMultiply(leftProduct.transpose()));
}

/** Expresses the error of a three-component block in rotated axes. */
export function rotateBlockCovariance(
  filter: KalmanFilter,
  blockName: BlockName,
  rotation: Quaternion
): void {
  const rows = AXES.map((axis) => ({ [blockName]: rotateVectorInversely(rotation, axis) }));
  transformCovariance(filter, { [blockName]: rows });
}

function visitVariances(sigmas: BlockSigmas, visit: (index: number, variance: number) => void) {
  for (const [blockName, sigma] of Object.entries(sigmas)) {
    for (const index of STATE_BLOCKS[blockName as BlockName]) {
      visit(index, sigma ** 2);
    }
  }
}

export function addUncertainty({ covariance }: KalmanFilter, sigmas: BlockSigmas): void {
  visitVariances(sigmas, (index, variance) => {
    covariance.set(index, index, covariance.get(index, index) + variance);
  });
}

/** Adds independent errors to a three-component block. Each vector's length is its sigma. */
export function addDirectionalUncertainty(
  { covariance }: KalmanFilter,
  blockName: BlockName,
  sigmaVectors: readonly Vector3[]
): void {
  const indices = STATE_BLOCKS[blockName];
  const sum = new Matrix(sigmaVectors).gram().add(covariance.selection(indices, indices));
  covariance.setSubMatrix(sum, indices[0], indices[0]);
}

/** Replaces the uncertainty of the listed blocks, and removes their correlations. */
export function resetUncertainty({ covariance }: KalmanFilter, sigmas: BlockSigmas): void {
  const zeros = expandJacobian({});
  visitVariances(sigmas, (index, variance) => {
    covariance.setRow(index, zeros).setColumn(index, zeros).set(index, index, variance);
  });
}

/** Returns the root of the mean variance of a block. */
export function calculateSigma({ covariance }: KalmanFilter, blockName: BlockName): number {
  const indices: readonly number[] = STATE_BLOCKS[blockName];
  const varianceSum = indices.reduce((sum, index) => sum + covariance.get(index, index), 0);
  return Math.sqrt(varianceSum / indices.length);
}

export interface Correction {
  /** Size of the residuals in standard deviations (the Mahalanobis distance). */
  residualSigmas: number;
  /** Corrects the state and the covariance. Valid until the filter next changes. */
  apply: () => void;
}

/** Prepares the Kalman update for `measurements`, whose errors are independent and of size `sigma`. */
export function prepareCorrection(
  filter: KalmanFilter,
  measurements: readonly Measurement[],
  sigma: number
): Correction {
  const jacobians = measurements.map(({ jacobian }) => expandJacobian(jacobian));
  const jacobianTransposed = new Matrix(jacobians).transpose();
  const residuals = Matrix.columnVector(measurements.map(({ residual }) => residual));

  // H P, then S = H P Hᵀ + σ² I = L Lᵀ.
  const crossCovariance = jacobianTransposed.transposeMultiply(filter.covariance);
  const residualCovariance = crossCovariance
    .mmul(jacobianTransposed)
    .add(Matrix.eye(measurements.length).mul(sigma ** 2));
  const whitening = inverse(
    new CholeskyDecomposition(symmetrizeMatrix(residualCovariance)).lowerTriangularMatrix
  );
  const whitenedResiduals = whitening.mmul(residuals);

  return {
    residualSigmas: whitenedResiduals.norm(),
    apply() {
      // With W = L⁻¹ H P, the correction K r is Wᵀ L⁻¹ r, and K H P is Wᵀ W.
      const whitenedGain = whitening.mmul(crossCovariance);
      const error = whitenedGain.transposeMultiply(whitenedResiduals).getColumn(0);
      filter.state = addStateError(filter.state, error);
      filter.covariance.sub(whitenedGain.gram());
    },
  };
}
