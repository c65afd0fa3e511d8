import { EDITOR_TEXT } from "@/i18n/formText";
import type { Unit } from "@/types/settings";
import { UNITS } from "@/utils/units";

const ALTERNATIVE_UNITS: Record<Unit, Unit> = {
  kt: "mph",
  mph: "kt",
  celsius: "fahrenheit",
  fahrenheit: "celsius",
  psi: "bar",
  bar: "psi",
  litre: "usGallon",
  usGallon: "litre",
};

/** A value copied from a manual in the other unit can pass validation, so each editor points it out. */
export function formatUnitHint(selectedUnit: Unit): string {
  return EDITOR_TEXT.formatUnitHint(UNITS[ALTERNATIVE_UNITS[selectedUnit]].symbol);
}
