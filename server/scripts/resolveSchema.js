/** Follows the `$ref` of a schema in an OpenAPI `document`, and unwraps a nullable one. */
export function resolveSchema(document, schema) {
  if (schema.$ref) return document.components.schemas[schema.$ref.split('/').at(-1)];
  return schema.anyOf ? resolveSchema(document, schema.anyOf[0]) : schema;
}
