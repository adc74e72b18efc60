import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';

/** One feature's endpoints. */
export type Routes = FastifyPluginAsyncZod<{ context: ServerContext }>;

/** Route options for large public replies. Their schema types and documents them, but checking it costs more than planning. */
export const UNCHECKED_REPLY = { serializerCompiler: (): ((reply: unknown) => string) => JSON.stringify };
