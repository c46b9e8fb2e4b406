import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

/** Skia smooths an image that it scales, unless it is given this. */
export const NEAREST = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };
