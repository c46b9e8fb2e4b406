import { createContext, use } from 'react';

import { Colors, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Palette } {
  const scheme = use(SchemeContext);
  return { scheme, colors: Colors[scheme] };
}
