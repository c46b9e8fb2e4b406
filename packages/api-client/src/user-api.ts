import type {
  Account,
  ItemCode,
  OwnedItem,
  Pet,
  Recording,
  RoutePoint,
  Run,
  RunEdit,
  SettingsEdit,
  User,
} from '@kilopaw/rules';

import * as sdk from './generated/sdk.gen';
import type { RunWithTotals } from './generated/types.gen';
import { bytesOf, dataOf, expectNoContent } from './replies';
import type { Send } from './send';

const ACCOUNT_TIMEOUT_MS = 30_000;
const ROUTE_TIMEOUT_MS = 2 * 60_000;
const EXPORT_TIMEOUT_MS = 20 * 60_000;
const UPLOAD_TIMEOUT_MS = 15_000;
/** A point is about 70 bytes, so this lets an upload through at 140 kbit/s. */
const UPLOAD_MS_PER_POINT = 4;

export type UserApi = {
  /** Resolves to the same object as last time when nothing has changed. */
  getMe(): Promise<Account>;
  updateMe(edit: SettingsEdit): Promise<User>;
  deleteMe(): Promise<void>;
  endSession(): Promise<void>;
  adoptPet(pet: { id: string; name: string }): Promise<Pet>;
  putRun(id: string, recording: Recording): Promise<RunWithTotals>;
  getRun(id: string): Promise<Run & { route?: RoutePoint[] }>;
  editRun(id: string, edit: RunEdit): Promise<RunWithTotals>;
  deleteRun(id: string): Promise<void>;
  trimRun(id: string, endedAt: string): Promise<RunWithTotals>;
  buyItem(code: ItemCode, petId: string): Promise<{ ownedItem: OwnedItem; user: User }>;
  setEquipped(ownedId: string, equipped: boolean): Promise<OwnedItem>;
  downloadGpx(id: string): Promise<Uint8Array>;
  downloadExport(): Promise<Uint8Array>;
};

/** `send` adds the user's access token. */
export function createUserApi(send: Send): UserApi {
  let lastFetched: { account: Account; etag: string | null } | undefined;

  return {
    async getMe() {
      const known = lastFetched;
      const headers = { 'If-None-Match': known?.etag };
      const reply = await send((base) => sdk.getMe({ ...base, headers }), ACCOUNT_TIMEOUT_MS);
      if (known && reply.response.status === 304) return known.account;

      lastFetched = { account: dataOf(reply), etag: reply.response.headers.get('etag') };
      return lastFetched.account;
    },

    async updateMe(body) {
      return dataOf(await send((base) => sdk.updateMe({ ...base, body })));
    },

    async deleteMe() {
      expectNoContent(await send((base) => sdk.deleteMe(base)));
      lastFetched = undefined;
    },

    async endSession() {
      expectNoContent(await send((base) => sdk.endSession(base)));
      lastFetched = undefined;
    },

    async adoptPet({ id, name }) {
      return dataOf(await send((base) => sdk.adoptPet({ ...base, body: { id, name } })));
    },

    async putRun(id, body) {
      const timeoutMs = UPLOAD_TIMEOUT_MS + (body.route?.length ?? 0) * UPLOAD_MS_PER_POINT;
      return dataOf(await send((base) => sdk.putRun({ ...base, path: { id }, body }), timeoutMs));
    },

    async getRun(id) {
      return dataOf(await send((base) => sdk.getRun({ ...base, path: { id } }), ROUTE_TIMEOUT_MS));
    },

    async editRun(id, body) {
      return dataOf(await send((base) => sdk.editRun({ ...base, path: { id }, body })));
    },

    async deleteRun(id) {
      expectNoContent(await send((base) => sdk.deleteRun({ ...base, path: { id } })));
    },

    async trimRun(id, endedAt) {
      const body = { endedAt };
      return dataOf(await send((base) => sdk.trimRun({ ...base, path: { id }, body })));
    },

    async buyItem(code, petId) {
      const body = { petId };
      return dataOf(await send((base) => sdk.buyItem({ ...base, path: { code }, body })));
    },

    async setEquipped(id, equipped) {
      const body = { equipped };
      return dataOf(await send((base) => sdk.setEquipped({ ...base, path: { id }, body })));
    },

    async downloadGpx(id) {
      const reply = await send(
        (base) => sdk.downloadGpx({ ...base, path: { id }, parseAs: 'arrayBuffer' }),
        ROUTE_TIMEOUT_MS,
      );
      return bytesOf(reply, 'application/gpx+xml');
    },

    async downloadExport() {
      const reply = await send(
        (base) => sdk.downloadExport({ ...base, parseAs: 'arrayBuffer' }),
        EXPORT_TIMEOUT_MS,
      );
      return bytesOf(reply, 'application/zip');
    },
  };
}
