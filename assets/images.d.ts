// Metro resolves an imported image to the id of a bundled asset.
declare module "*.jpg" {
  const assetId: number;
  export default assetId;
}
