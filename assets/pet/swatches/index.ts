// Made by `npm run art`.
export const SWATCHES = {
  cocoa: require('./cocoa.png') as number,
  ember: require('./ember.png') as number,
  marigold: require('./marigold.png') as number,
  jade: require('./jade.png') as number,
  cobalt: require('./cobalt.png') as number,
  snow: require('./snow.png') as number,
  blush: require('./blush.png') as number,
  mint: require('./mint.png') as number,
  lilac: require('./lilac.png') as number,
};
