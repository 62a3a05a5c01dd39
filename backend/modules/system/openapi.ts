import * as z from 'zod';
import type { Access } from '@/backend/core/access';
import type { Module, Route } from '@/backend/core/route';
import { ERRORS, type ErrorCode } from '@/domain/errors';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const WHO: Record<Access, string> = {
  public: 'Needs no token.',
  signedIn: 'For anyone who is signed in.',
  member: 'For members of an organization, on what they can see.',
  dispatcher: 'For dispatchers.',
};

const errorBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

function describe(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

const json = (schema: JsonSchema): object => ({ 'application/json': { schema } });

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? describe(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: place === 'path' || required.includes(name),
    schema: property,
  }));
}

function requestBody({ body, form }: Route): object | undefined {
  if (body) return { content: json(describe(body, 'input')) };
  if (!form) return undefined;
  const fields = describe(form, 'input');
  const properties = { ...fields.properties, file: { type: 'string', format: 'binary' } };
  return { content: { 'multipart/form-data': { schema: { ...fields, properties } } } };
}

function success({ reply, produces, status }: Route): object {
  if (reply) return { [status ?? 200]: { description: 'Done', content: json(describe(reply, 'output')) } };
  if (produces) return { [status ?? 200]: { description: 'The file', content: { [produces]: {} } } };
  return { [status ?? 204]: { description: 'Done' } };
}

/** OpenAPI 3.1, from the same schemas that check requests. */
export function describeApi(modules: Module[], version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const { name, routes } of modules) {
    for (const route of routes) {
      (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = {
        tags: [name],
        summary: route.summary,
        description: WHO[route.access],
        security: route.access === 'public' ? [] : [{ accessToken: [] }],
        parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
        requestBody: requestBody(route),
        responses: { ...success(route), default: { $ref: '#/components/responses/Error' } },
      };
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Process Server Job', version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'Refused or failed', content: json(describe(errorBody, 'output')) } },
    },
  };
}
