/** Returns the value of JSON `text`, or null when it does not match `schema`. */
export const parseJson = (text, schema) => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};
