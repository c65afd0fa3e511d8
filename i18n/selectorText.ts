/** Drawn on the UI thread, so it holds strings only. */
export const DIAL_TEXT = {
  modes: { off: "COURSE", course: "COURSE", home: "HOME" },
  offValue: "OFF",
} as const;

export const SELECTOR_TEXT = {
  type: "Type",
  enter: "Enter",
  deleteDigit: "Delete digit",
  course: {
    title: "Course dial",
    compassRose: "Compass rose",
    references: { magnetic: "Magnetic", true: "True" },
    useTrack: "Use track",
    off: "Off",
    reverse: "Reverse",
    home: "Home",
    homeRefusals: {
      demo: "Not in the demo",
      onGround: "After take-off",
      takeoffNotObserved: "Take-off not seen",
    },
    prompt: "Course, 0 to 360",
    rangeError: "Enter 0 to 360.",
  },
  altitudeBug: {
    title: "Altitude bug",
    off: "Off",
    unit: "ft",
    note: "This is GPS altitude, which differs from your altimeter.",
    useCurrent: "Use current",
    clear: "Clear",
    prompt: "GPS altitude in feet",
    formatRangeError: (maximumFt: number) => `Enter ${maximumFt} ft or less.`,
  },
} as const;
