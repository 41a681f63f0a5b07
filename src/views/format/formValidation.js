/** Returns a Formik `validate` function that reports each field's first zod issue. */
export const createFormValidator = schema => values => {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.reverse().map(({path, message}) => [path[0], message]),
  );
};
