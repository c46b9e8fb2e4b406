import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';

import type { HealthImport } from '../store/health-import';
import type { ImportState } from '../store/import-state';

declare module '@/hooks/use-services' {
  interface Services {
    healthImport: HealthImport;
  }
}

export function useHealthImport(): HealthImport {
  return useServices().healthImport;
}

export function useImportState<Slice>(select: (state: ImportState) => Slice): Slice {
  return useStore(useHealthImport().store, select);
}
