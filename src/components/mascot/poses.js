// Angles are in degrees. Each ear rotates about its base; a negative angle lowers it.
export const POSES = {
  happy: { headAngle: 0, earAngles: [0, 0], eyes: 'smiling', mouth: 'open' },
  listening: { headAngle: -5, earAngles: [7, 2], eyes: 'open', mouth: 'smile' },
  hungry: { headAngle: 0, earAngles: [0, 0], eyes: 'wide', mouth: 'open' },
  tired: { headAngle: 4, earAngles: [-13, -13], eyes: 'closed', mouth: 'yawn' },
  discomfort: {
    headAngle: 0,
    earAngles: [-18, -18],
    eyes: 'open',
    mouth: 'wavy',
    brows: 'worried',
  },
  comfort: { headAngle: -4, earAngles: [-8, -8], eyes: 'wide', mouth: 'smile' },
  unsure: { headAngle: 6, earAngles: [4, -7], eyes: 'open', mouth: 'flat', brows: 'raised' },
};
