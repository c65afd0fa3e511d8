/** `rejected`: storage returned no text, and the record may be intact. `corrupt`: invalid text. */
export type ReadError = "rejected" | "corrupt";
