import type { Adapter, AdapterPayload } from 'oidc-provider';

/** oidc-provider's own store prints a warning at each start, and drops sign-ins in a crowd. */
export function createMemoryStore(): Adapter {
  const entries = new Map<string, AdapterPayload>();

  return {
    upsert: async (id, payload) => void entries.set(id, payload),
    find: async (id) => entries.get(id),
    findByUid: async (uid) => [...entries.values()].find((entry) => entry.uid === uid),
    findByUserCode: async (code) => [...entries.values()].find((entry) => entry.userCode === code),
    consume: async (id) => void entries.delete(id),
    destroy: async (id) => void entries.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, entry] of entries) {
        if (entry.grantId === grantId) entries.delete(id);
      }
    },
  };
}
