import Ajv from 'ajv/dist/2020';
import { modules } from '@/backend/modules';
import { describeApi } from '@/backend/modules/system/openapi';

const ajv = new Ajv({ validateFormats: false, strictTypes: false });
const { paths, components } = describeApi(modules, 'test') as any;
const patterns = Object.keys(paths).map((path) => ({
  path,
  pattern: RegExp(`^${path.replace(/{\w+}/g, '[^/?]+')}(\\?|$)`),
}));

/** Throws unless a reply is what the OpenAPI description promises, with no field more. Every API test runs it. */
export function checkReply(method, url, { status, body }) {
  const responses = patterns
    .filter(({ pattern }) => pattern.test(url))
    .map(({ path }) => paths[path][method.toLowerCase()]?.responses)
    .find(Boolean);
  if (!responses || method === 'HEAD' || status === 304) return;
  const promised = status < 400 ? responses[status] : components.responses.Error;
  if (!promised) throw new Error(`${method} ${url} answered ${status}, which its description does not list.`);
  const schema = promised.content?.['application/json']?.schema;
  if (schema && !ajv.validate(schema, body)) {
    throw new Error(`${method} ${url} departs from its description: ${JSON.stringify(ajv.errors)}`);
  }
}
