/** `ROTAX_LIMITS` as a builder types them, by the name of each input. */
export const ROTAX_LIMIT_TEXTS = {
  "RPM redline": "5,800",
  "Coolant maximum": "120",
  "EGT maximum": "880",
  "CHT maximum": "135",
  "Oil pressure minimum": "12",
  "Oil pressure green low": "29",
  "Oil pressure green high": "73",
  "Oil pressure maximum": "102",
  "Oil temperature minimum": "50",
  "Oil temperature green low": "90",
  "Oil temperature green high": "110",
  "Oil temperature maximum": "130",
};
