import fc from 'fast-check';
import {z} from 'zod';

/** Any Unicode, mixed with `fragments` that have a meaning for the parser under test. */
export const createTextArbitrary = fragments =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...fragments),
      fc.string({unit: 'binary', maxLength: 2}),
    ),
    size: 'medium',
  });

const convertStringSchema = ({format, pattern, minLength, maxLength}) => {
  if (format === 'uuid') {
    return fc.uuid();
  }
  if (format === 'base64') {
    return fc.base64String({minLength, maxLength});
  }
  return pattern
    ? fc.stringMatching(new RegExp(pattern))
    : fc.string({unit: 'binary', minLength, maxLength});
};

const convertObjectSchema = ({properties, required = []}) =>
  fc.record(
    Object.fromEntries(
      Object.entries(properties).map(([name, property]) => [
        name,
        convertJsonSchema(property),
      ]),
    ),
    {requiredKeys: required},
  );

const convertJsonSchema = schema => {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map(convertJsonSchema));
  }
  if ('const' in schema) {
    return fc.constant(schema.const);
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'object':
      return convertObjectSchema(schema);
    case 'array':
      return fc.array(convertJsonSchema(schema.items), {maxLength: 3});
    case 'string':
      return convertStringSchema(schema);
    case 'integer':
    case 'number':
      return fc.integer({min: schema.minimum, max: schema.maximum});
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue();
  }
};

/** Values with the structure of a zod schema. Some fail its refinements. */
export const createSchemaArbitrary = schema =>
  convertJsonSchema(
    z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'}),
  );
