import type * as en from './en';

type AnyWording<English> = English extends string
  ? string
  : English extends (...values: infer Values) => infer Words
    ? (...values: Values) => AnyWording<Words>
    : { [Key in keyof English]: AnyWording<English[Key]> };

/** The English catalogue's shape, so that a missing translation fails the type check. */
export type Catalogue = AnyWording<typeof en>;
