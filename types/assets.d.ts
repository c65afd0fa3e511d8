declare module "*.wav" {
  /** Metro's asset id. */
  const asset: number;
  export default asset;
}
