/** An error in the form that the database raises: PT and an HTTP status, and a field as the hint. */
export function refusal(status, message, field) {
  return Object.assign(new Error(message), { code: `PT${status}`, hint: field });
}
