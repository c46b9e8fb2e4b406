import { petNameSchema, type ItemCode } from '@kilopaw/rules';
import type { ZodType } from 'zod';

import { recordingSchema } from '@/backend/src/schemas/recording';

import { refuse, type FakeAccount } from './fake-account';

export const noContent = () => new Response(null, { status: 204 });

// The app passes a download on unread, so its JSON serves as the file's bytes.
const fileOf = (content: unknown, type: string) =>
  new Response(JSON.stringify(content), { headers: { 'content-type': type } });

/** Answers a route such as `PUT /runs/:id` for a signed-in user. */
export function answerForAccount(account: FakeAccount, route: string, id: string, body): Response {
  switch (route) {
    case 'GET /me':
      return Response.json(account.get());
    case 'PATCH /me':
      return Response.json(account.updateMe(body));
    case 'GET /me/export':
      return fileOf(account.get(), 'application/zip');
    case 'POST /pets':
      return Response.json(account.adoptPet(body.id, valid(petNameSchema, body.name)));
    case 'PUT /runs/:id':
      return Response.json(account.putRun(id, valid(recordingSchema, body)));
    case 'GET /runs/:id':
      return Response.json(account.getRun(id));
    case 'PATCH /runs/:id':
      return Response.json(account.editRun(id, body));
    case 'DELETE /runs/:id':
      account.deleteRun(id);
      return noContent();
    case 'POST /runs/:id/trim':
      return Response.json(account.trimRun(id, body.endedAt));
    case 'GET /runs/:id/gpx':
      return fileOf(account.getRun(id), 'application/gpx+xml');
    case 'POST /items/:id/buy':
      return Response.json(account.buyItem(id as ItemCode, body.petId));
    case 'PATCH /owned/:id':
      return Response.json(account.setEquipped(id, body.equipped));
    default:
      return refuse('not-found');
  }
}

function valid<Value>(schema: ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  const [issue] = error?.issues ?? [];
  return issue ? refuse('invalid-request', `${issue.path.join('.')}: ${issue.message}`) : data;
}
