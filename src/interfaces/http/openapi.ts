import * as z from 'zod/mini';
import * as contract from '#types/contract/index';
import { apiRoot, type Operation } from '#types/contract/operation';
import { Problem } from '#types/core/problem';
import { VERSION } from '#services/server/core/version';

function jsonSchemaOf(schema: z.ZodMiniType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // Answers gain fields in later releases, so a client must not be told that there are no others.
    override: ({ jsonSchema }) => {
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
    },
  });
  return jsonSchema;
}

function parametersOf(schema: z.ZodMiniType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchemaOf(schema, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf({ body, uploadBytes }: Operation): object | undefined {
  if (body) return { content: { 'application/json': { schema: jsonSchemaOf(body, 'input') } } };
  if (!uploadBytes) return undefined;
  const schema = {
    type: 'object',
    required: ['file'],
    properties: { file: { type: 'string', format: 'binary' } },
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describe(operationId: string, operation: Operation): object {
  const { summary, method, path, roles, response, download } = operation;
  const takesKey = method !== 'GET' && !path.startsWith('/auth');
  const content = {
    ...(response && { 'application/json': { schema: jsonSchemaOf(response, 'output') } }),
    ...(download && { '*/*': {} }),
  };
  return {
    operationId,
    summary,
    description: roles === 'public' ? 'For anyone.' : `For: ${roles.join(', ')}.`,
    tags: [path.split('/')[1]],
    security: roles === 'public' ? [] : [{ token: [] }],
    parameters: [
      ...parametersOf(operation.params, 'path'),
      ...parametersOf(operation.query, 'query'),
      ...(takesKey
        ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string', maxLength: 200 } }]
        : []),
    ],
    requestBody: requestBodyOf(operation),
    responses: {
      [operation.status ?? (response || download ? 200 : 204)]: { description: 'Done', content },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, operation] of Object.entries<Operation>(contract)) {
    const path = operation.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[operation.method.toLowerCase()] = describe(name, operation);
  }
  const problem = { 'application/problem+json': { schema: jsonSchemaOf(Problem, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Nurse Scheduling', version: VERSION },
    servers: [{ url: apiRoot }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Problem: { description: 'Refused or failed', content: problem } },
    },
  };
}
