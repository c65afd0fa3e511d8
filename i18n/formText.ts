export interface FieldText {
  /** Unique in its form; read by screen readers and used in error messages. */
  name: string;
  /** Shown above the input. */
  label: string;
  /** Shown after `label`. */
  hint?: string;
  placeholder?: string;
}

const RELATION_PHRASES = {
  below: "below",
  atOrBelow: "at or below",
  atOrAbove: "at or above",
  above: "above",
} as const;

export const FIELD_ERROR_TEXT = {
  required: "Required",
  syntax: {
    invalidCharacter: "takes a number, without letters or symbols.",
    unexpectedGrouping: "takes up to two decimals and no thousands separator.",
    tooManyDecimals: "takes up to two decimals.",
    missingDecimals: "needs a digit after the decimal mark.",
    misplacedSeparator: "has a space, comma, point or minus sign out of place.",
  },
  formatSyntax: (name: string, cause: string) => `${name} ${cause}`,
  formatInteger: (name: string) => `${name} must be a whole number.`,
  formatOverflow: (name: string) => `${name} has too many digits.`,
  formatMaximum: (name: string, bound: string) => `${name} must be at most ${bound}.`,
  formatMinimum: (name: string, bound: string, isInclusive: boolean) =>
    `${name} must be ${isInclusive ? "at least" : "above"} ${bound}.`,
  formatOrder: (
    name: string,
    relation: keyof typeof RELATION_PHRASES,
    boundLabel: string,
    bound: string
  ) => `${name} must be ${RELATION_PHRASES[relation]} ${boundLabel} (${bound}).`,
  formatBandEndHint: (bandEndLabel: string, suggestion: string) =>
    `If green ends at the red line, enter ${suggestion} as ${bandEndLabel}.`,
  formatMaxLength: (name: string, maxLength: number) =>
    `${name} takes up to ${maxLength} characters.`,
} as const;

export const EDITOR_TEXT = {
  save: "Save",
  saving: "Saving…",
  previousField: "Previous field",
  nextField: "Next field",
  hide: "Hide",
  hideKeyboard: "Hide keyboard",
  unsavedExit: {
    title: "Discard your changes?",
    detail: "What you entered has not been saved.",
    cancelLabel: "Keep editing",
    confirmLabel: "Discard",
  },
  savingExit: {
    title: "Still saving",
    detail:
      "Saving continues if you leave. If it fails, you will have to enter your changes again.",
    cancelLabel: "Wait",
    confirmLabel: "Leave",
  },
  formatUnitLabel: (sectionTitle: string) => `Unit of ${sectionTitle}`,
  formatUnitChange: (unitSymbol: string) =>
    `The numbers you typed are unchanged, and are now read as ${unitSymbol}.`,
  emptyPreview: "The bands appear here as you type",
} as const;

export const AIRCRAFT_FORM_TEXT = {
  createTitle: "New aircraft",
  editTitle: "Edit aircraft",
  identityHeading: "Aircraft",
  speedsHeading: "V-speeds",
  previewHeading: "On your speed tape",
  cylinders: "Cylinders",
  formatCylinderCount: (cylinderCount: number) => `Cylinders: ${cylinderCount}`,
  decrementCylinders: "Fewer cylinders",
  incrementCylinders: "More cylinders",
  fields: {
    name: { name: "Name", label: "Name" },
    registration: { name: "Registration", label: "Registration", hint: "optional" },
    vs0: { name: "Vs0", label: "Vs0", hint: "stall, flaps" },
    vs1: { name: "Vs1", label: "Vs1", hint: "stall, clean" },
    vfe: { name: "Vfe", label: "Vfe", hint: "max flaps" },
    vno: { name: "Vno", label: "Vno", hint: "max cruise" },
    vne: { name: "Vne", label: "Vne", hint: "never exceed" },
  },
  legend: {
    flap: "Flap range",
    normal: "Normal range",
    caution: "Caution range",
    limit: "Never exceed",
  },
} as const;

export const LIMITS_FORM_TEXT = {
  formatTitle: (aircraftName: string) => `Engine limits · ${aircraftName}`,
  maximumsHeading: "Red lines",
  oilPressureHeading: "Oil pressure",
  oilTemperatureHeading: "Oil temperature",
  fields: {
    rpmRedline: { name: "RPM redline", label: "RPM", hint: "redline" },
    coolantMax: { name: "Coolant maximum", label: "Coolant", hint: "max", placeholder: "No limit" },
    egtMax: { name: "EGT maximum", label: "EGT", hint: "max", placeholder: "No limit" },
    chtMax: { name: "CHT maximum", label: "CHT", hint: "max", placeholder: "No limit" },
    oilPressMin: { name: "Oil pressure minimum", label: "Minimum" },
    oilPressGreenLo: { name: "Oil pressure green low", label: "Green low" },
    oilPressGreenHi: { name: "Oil pressure green high", label: "Green high" },
    oilPressMax: { name: "Oil pressure maximum", label: "Maximum" },
    oilTempMin: { name: "Oil temperature minimum", label: "Minimum" },
    oilTempGreenLo: { name: "Oil temperature green low", label: "Green low" },
    oilTempGreenHi: { name: "Oil temperature green high", label: "Green high" },
    oilTempMax: { name: "Oil temperature maximum", label: "Maximum" },
  },
} as const;

export const TANKS_FORM_TEXT = {
  formatTitle: (aircraftName: string) => `Tanks · ${aircraftName}`,
  heading: "Usable fuel",
  formatTotalHeading: (totalCapacity: string) => `Usable fuel · ${totalCapacity} in total`,
  channelLabel: "Sensor",
  formatNote: (lowFuelPercent: number) =>
    `Put the tanks in the order of their sensor channels. A tank turns red at ${lowFuelPercent}% of its usable fuel.`,
  addTank: "Add tank",
  previewHeading: "Tank sizes",
  capacityNotSet: "set capacity",
  formatTankName: (channel: number) => `Tank ${channel}`,
  formatChannel: (channel: number) => `Sensor channel ${channel}`,
  formatShortChannel: (channel: number) => `CH ${channel}`,
  formatMoveUp: (channel: number) => `Move tank ${channel} up`,
  formatMoveDown: (channel: number) => `Move tank ${channel} down`,
  formatDelete: (channel: number) => `Delete tank ${channel}`,
  getNameText: (channel: number): FieldText => ({
    name: `Tank ${channel} name`,
    label: "Name",
    placeholder: "Left, Right, Main…",
  }),
  getCapacityText: (channel: number): FieldText => ({
    name: `Tank ${channel} capacity`,
    label: "Capacity",
    hint: "usable",
    placeholder: "Not set",
  }),
} as const;
