/** The route table: the one description of each call, from which checks, OpenAPI and the access test all come. */
import type { Request, Response } from 'express';
import type * as z from 'zod';
import type { Access } from './access';
import type { Actor, Context, Member } from './context';

type ActorFor<A extends Access> = A extends 'public' ? null : A extends 'signedIn' ? Actor : Member;

export interface Call<A extends Access, Params, Query, Body> {
  ctx: Context;
  actor: ActorFor<A>;
  params: Params;
  query: Query;
  body: Body;
  req: Request;
  res: Response;
}

export interface Route<A extends Access = Access, Params = unknown, Query = unknown, Body = unknown, Reply = unknown> {
  method: 'get' | 'post' | 'patch' | 'put' | 'delete' | 'head';
  path: string;
  summary: string;
  access: A;
  /** A path that fails this gets 404. */
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** A JSON body. Without it the request's stream is left for the handler. */
  body?: z.ZodType<Body>;
  /** The text fields of a multipart body, which the handler reads and checks. Its file is called `file`. */
  form?: z.ZodType;
  /** A JSON reply. With neither this nor `produces`, the reply is 204. */
  reply?: z.ZodType<Reply>;
  /** The media type of a reply that the handler writes to `res` itself. */
  produces?: string;
  status?: number;
  handle(call: Call<A, Params, Query, Body>): Promise<NoInfer<Reply>>;
}

export function route<A extends Access, Params = undefined, Query = undefined, Body = undefined, Reply = void>(
  definition: Route<A, Params, Query, Body, Reply>,
): Route {
  return definition as Route;
}

/** A frame that a client may send. A failure is answered with an `error` frame: `{ code, message, type, id }`. */
export interface SocketEvent<Data = unknown> {
  type: string;
  access: 'member';
  data: z.ZodType<Data>;
  handle(call: { ctx: Context; actor: Member; data: Data; reply(type: string, data: unknown): void }): Promise<void>;
}

export function socketEvent<Data>(definition: SocketEvent<Data>): SocketEvent {
  return definition;
}

/** Runs just after the start and then at intervals, never twice at once in one instance. A failure is logged. */
export interface Task {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}

export interface Module {
  name: string;
  routes: Route[];
  socketEvents?: SocketEvent[];
  tasks?: Task[];
  /** Lets go of workers and the like, at shutdown. */
  stop?(ctx: Context): Promise<void>;
}
