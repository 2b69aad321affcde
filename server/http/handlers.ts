// The shape of a feature's routes. The router has checked access and input before a handler runs.
import type { Request, Response } from 'express';
import type { Checked, Endpoints, Reply, Route } from '@/shared/api';
import type { PathParams } from '@/shared/api/endpoint';
import type { Colleague, Office } from '../platform';

export interface SignIn {
  accountId: string;
  deviceId: string;
}

export interface Actor extends SignIn {
  member: Colleague;
  office: Office;
}

type CallerOf<R extends Route> = Endpoints[R]['access'] extends 'public'
  ? object
  : Endpoints[R]['access'] extends 'account'
    ? { signIn: SignIn }
    : { actor: Actor };

type TransportOf<R extends Route> = Endpoints[R] extends { socket: true }
  ? object
  : { request: Request; response: Response };

export type Handled<R extends Route> = CallerOf<R> &
  TransportOf<R> & { params: PathParams<R>; query: Checked<R, 'query'>; body: Checked<R, 'body'> };

export type Handler<R extends Route> = (input: Handled<R>) => Reply<R> | Promise<Reply<R>>;

/** One handler for each endpoint of a table, as in `Handlers<typeof contactEndpoints>`. */
export type Handlers<Table> = { [R in keyof Table & Route]: Handler<R> };
