import type { LimitsInput, VSpeeds } from "@/types/aircraft";

const COMPARATORS = {
  below: (value: number, bound: number) => value < bound,
  atOrBelow: (value: number, bound: number) => value <= bound,
  atOrAbove: (value: number, bound: number) => value >= bound,
  above: (value: number, bound: number) => value > bound,
};

type Relation = keyof typeof COMPARATORS;

const INVERSE_RELATIONS: Record<Relation, Relation> = {
  below: "above",
  atOrBelow: "atOrAbove",
  atOrAbove: "atOrBelow",
  above: "below",
};

/** `field` must have `relation` to `boundField`. A violation is reported on `field`. */
export interface OrderRule<Field extends string> {
  field: Field;
  relation: Relation;
  boundField: Field;
  /** In a rule between a red line and the green band, which of the two fields ends the band. */
  bandEndField?: Field;
}

/** A violated rule, with the value of its `boundField`. */
export type OrderViolation<Field extends string> = OrderRule<Field> & { bound: number };

export const SPEED_ORDER_RULES: readonly OrderRule<keyof VSpeeds>[] = [
  { field: "vs0", relation: "atOrBelow", boundField: "vs1" },
  { field: "vno", relation: "above", boundField: "vs1" },
  { field: "vne", relation: "above", boundField: "vno" },
  { field: "vfe", relation: "atOrAbove", boundField: "vs0" },
  { field: "vfe", relation: "atOrBelow", boundField: "vno" },
];

export const LIMIT_ORDER_RULES: readonly OrderRule<keyof LimitsInput>[] = [
  { field: "oilPressGreenHi", relation: "above", boundField: "oilPressGreenLo" },
  {
    field: "oilPressMin",
    relation: "below",
    boundField: "oilPressGreenLo",
    bandEndField: "oilPressGreenLo",
  },
  {
    field: "oilPressMax",
    relation: "above",
    boundField: "oilPressGreenHi",
    bandEndField: "oilPressGreenHi",
  },
  { field: "oilTempGreenHi", relation: "above", boundField: "oilTempGreenLo" },
  { field: "oilTempMin", relation: "atOrBelow", boundField: "oilTempGreenLo" },
  {
    field: "oilTempMax",
    relation: "above",
    boundField: "oilTempGreenHi",
    bandEndField: "oilTempGreenHi",
  },
];

/** Returns the equivalent rule that reports a violation on `boundField`. */
export function invertOrderRule<Field extends string>(rule: OrderRule<Field>): OrderRule<Field> {
  return {
    ...rule,
    field: rule.boundField,
    relation: INVERSE_RELATIONS[rule.relation],
    boundField: rule.field,
  };
}

/**
 * Returns the violated rules. A rule is skipped when either field is absent or violated an earlier
 * rule, so that one wrong value does not cascade.
 */
export function findOrderViolations<Field extends string>(
  values: Partial<Record<NoInfer<Field>, number | null>>,
  rules: readonly OrderRule<Field>[]
) {
  const violations: OrderViolation<Field>[] = [];
  for (const rule of rules) {
    const value = values[rule.field];
    const bound = values[rule.boundField];
    const hasEarlierViolation = violations.some(
      ({ field }) => field === rule.field || field === rule.boundField
    );
    if (typeof value !== "number" || typeof bound !== "number" || hasEarlierViolation) {
      continue;
    }
    if (!COMPARATORS[rule.relation](value, bound)) {
      violations.push({ ...rule, bound });
    }
  }
  return violations;
}
