import type { ItemCodeOf } from '@kilopaw/rules';

import type { WornItemArt } from './item-art';

// Every palette has `s` and `S`, which also paint the strap that each form draws round its belly.
export const SATCHELS: Record<ItemCodeOf<'satchel'>, WornItemArt> = {
  'satchel-canvas': {
    palette: {
      '+': '#f7ecc4',
      o: '#dfcc96',
      x: '#b39c6e',
      X: '#7d6a55',
      G: '#9ccb72',
      g: '#5f9e5c',
      d: '#3c6e52',
      s: '#6b4a3e',
      S: '#4d333a',
      y: '#ffd45c',
    },
    worn: `
      .GsGGGsGG.
      ggsgggsgdG
      .dSdddSdd.
      ++s+++s++o
      +oyoooyoox
      xXXXXXXXXx
      ooooooooox
      .xxxxxxxx.
    `,
    icon: `
      ..GGGssGGGGGGssGGG..
      .GGGGssGGGGGGssGddG.
      .ggggssggggggssdGGdg
      .ggggssggggggssdGddg
      .ddddSSddddddSSdggg.
      ..dddSSddddddSSddd..
      ..XXXSSXXXXXXSSXXX..
      .++++ss++++++ss++oo.
      .++++ss++++++ss+ooo.
      .++ooss++oooossooox.
      .+oooyyooooooyyooox.
      .xoooyyooooooyyooxx.
      .XxxxssxxxxxxssxxxX.
      .oXXXssXXXXXXssXXXx.
      .ooooSSooooooSSooox.
      .ooooooooooooooooox.
      .ooooooooooooooooxx.
      .xooooooooooooooxxx.
      ..xxxxxxxxxxxxxxxx..
    `,
  },
  'satchel-leather': {
    palette: {
      '+': '#c4703f',
      o: '#9a4c34',
      x: '#73362f',
      X: '#4d2633',
      s: '#5e2f30',
      S: '#452434',
      y: '#ffd45c',
      Y: '#d9952f',
      t: '#eab47a',
    },
    worn: `
      ...xxxx...
      .++++++++.
      +++++++++o
      +t+tyyt+to
      X+++yY++oX
      oXXXyYXXXx
      ooooooooox
      .xxxxxxxx.
    `,
    icon: `
      .......+++++o.......
      ......+o....ox......
      ......yY....yY......
      ..++++++++++++++++..
      .++++++++++++++++++.
      ++t++++++++++++++t+o
      +++++++++xx++++++++o
      ++t++++++xx++++++t+o
      +++++++++xx++++++++o
      o++t+t++yyyy++t+t+oo
      Xo++++++yXXY+++++ooX
      oXXoooooyXXYoooooXXx
      oooXXXXXYYYYXXXXXoox
      oooooooooxxoooooooox
      oooooooooXXoooooooox
      ooooooooooooooooooxx
      xooooooooooooooooxxx
      .xxxxxxxxxxxxxxxxxx.
    `,
  },
  'satchel-post': {
    palette: {
      '+': '#ff6f61',
      o: '#dc3c48',
      x: '#a82a48',
      X: '#701f42',
      w: '#ffffff',
      v: '#a9b3d9',
      s: '#34406e',
      S: '#2a2b52',
      y: '#ffd45c',
      b: '#4d8df0',
    },
    worn: `
      ...xxxx...
      .++++++++.
      +++++++++o
      XXvwwwwvXX
      oowvwwvwox
      oowwvvwwox
      oowwwwwwox
      .xxxxxxxx.
    `,
    icon: `
      ...wwwwwwwww........
      ...wwwwwwbbw.vvvvv..
      ...wvvvwwbbwsvvvvv..
      ..XXXXXXXXXXXXXXXX..
      .++++++++++++++++++.
      +++++++++++++++++++o
      o++++++++yy+++++++oo
      XooooooooyyooooooooX
      oXXXXXXXXyyXXXXXXXXx
      ooooooooooooooooooox
      ooooovwwwwwwwwvoooox
      ooooowvwwwwwwvwoooox
      ooooowwvwwwwvwwoooox
      ooooowwwvbbvwwwoooox
      ooooowwwwbbwwwwoooox
      ooooowwwwwwwwwwoooxx
      xooooxxxxxxxxxxooxxx
      .xxxxxxxxxxxxxxxxxx.
    `,
  },
};
