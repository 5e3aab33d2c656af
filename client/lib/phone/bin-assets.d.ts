declare module "*.bin" {
  /** The number by which expo-asset knows a bundled file. */
  const assetId: number;
  export default assetId;
}
