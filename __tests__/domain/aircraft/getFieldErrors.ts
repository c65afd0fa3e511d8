/** Returns the message of each field that `schema` rejects, by path, with plain spaces. */
export function getFieldErrors(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join("."), message.replaceAll("\u00A0", " ")])
  );
}
