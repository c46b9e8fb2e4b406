// Made by `npm run art`.
export const ITEM_ICONS = {
  'flower-daisy': require('./flower-daisy.png') as number,
  'flower-poppy': require('./flower-poppy.png') as number,
  'flower-sunflower': require('./flower-sunflower.png') as number,
  'satchel-canvas': require('./satchel-canvas.png') as number,
  'satchel-leather': require('./satchel-leather.png') as number,
  'satchel-post': require('./satchel-post.png') as number,
  'weather-rain': require('./weather-rain.png') as number,
  'weather-snow': require('./weather-snow.png') as number,
  'weather-leaves': require('./weather-leaves.png') as number,
};
