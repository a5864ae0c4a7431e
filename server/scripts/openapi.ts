import { errorBodySchema } from '@lesson-tracker/domain/errors';
import { liveEventSchema } from '@lesson-tracker/domain/events';
import type { RouteDefinition } from '@lesson-tracker/domain/routes/route';
import { eventsRoute } from '@lesson-tracker/domain/routes/system';
import { routes } from '@lesson-tracker/domain/routes/table';
import * as z from 'zod';

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override({ jsonSchema: node }) {
      // These keywords restate `format` and `type`.
      if (node.format !== undefined) delete node.pattern;
      if (node.minimum === Number.MIN_SAFE_INTEGER) delete node.minimum;
      if (node.maximum === Number.MAX_SAFE_INTEGER) delete node.maximum;
      // A later release may add fields to a response.
      if (node.additionalProperties === false) delete node.additionalProperties;
    },
  });
  return jsonSchema;
}

function createParameters(schema: z.ZodType | undefined, location: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? convertSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function createContent(
  mediaType: string | undefined,
  schema: z.ZodType | undefined,
  io: 'input' | 'output',
): object {
  return mediaType
    ? { [mediaType]: {} }
    : { 'application/json': { schema: convertSchema(schema ?? z.object({}), io) } };
}

function createOperation(operationId: string, route: RouteDefinition): object {
  return {
    operationId,
    summary: route.summary,
    description: `Access level: ${route.access}`,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    parameters: [...createParameters(route.params, 'path'), ...createParameters(route.query, 'query')],
    requestBody: (route.body ?? route.requestMediaType) && {
      required: true,
      content: createContent(route.requestMediaType, route.body, 'input'),
    },
    responses: {
      [route.path === eventsRoute.path ? 101 : 200]: {
        description: 'Success',
        content: createContent(route.responseMediaType, route.response, 'output'),
      },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

/** Returns the text of docs/openapi.json, derived from the route table. */
export function createOpenApiJson(): string {
  const paths: Record<string, Record<string, object>> = {};
  const documentedRoutes = { ...routes, openEvents: { ...eventsRoute, response: liveEventSchema } };
  for (const [name, route] of Object.entries<RouteDefinition>(documentedRoutes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = createOperation(name, route);
  }
  const components = {
    securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    responses: {
      error: { description: 'Error', content: createContent(undefined, errorBodySchema, 'output') },
    },
  };
  const info = { title: 'School Lesson Plan Tracker API', version: '1' };
  return `${JSON.stringify({ openapi: '3.1.0', info, paths, components }, null, 2)}\n`;
}
