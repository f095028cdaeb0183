type UnionToIntersection<TUnion> = (
  TUnion extends unknown ? (value: TUnion) => void : never
) extends (value: infer TIntersection) => void
  ? TIntersection
  : never;

type ErrorSection<TFeature> = TFeature extends { errors: infer TErrors } ? TErrors : never;

type MergedFeatures<TFeatures> = TFeatures & {
  errors: UnionToIntersection<ErrorSection<TFeatures[keyof TFeatures]>>;
};

/** Add a top-level `errors` section that holds every feature's messages, keyed by API error code. */
export function mergeFeatures<TFeatures extends Record<string, object>>(
  features: TFeatures,
): MergedFeatures<TFeatures> {
  const errorSections = Object.values(features).map((feature) =>
    "errors" in feature ? feature.errors : {},
  );
  return {
    ...features,
    errors: Object.assign({}, ...errorSections) as MergedFeatures<TFeatures>["errors"],
  };
}
