export const SOUND_TILE_GRADIENTS = {
  blue: { day: ['#CBE0FD', '#A8C6F4'], night: ['#34507F', '#29345A'] },
  teal: { day: ['#C0ECF0', '#96D4E0'], night: ['#1F5B69', '#213D54'] },
  green: { day: ['#C6EED5', '#9CD9B8'], night: ['#275A50', '#1F3C40'] },
  violet: { day: ['#D9D2FC', '#BAB0F2'], night: ['#4C4283', '#2F2C58'] },
  rust: { day: ['#FFD6C2', '#F8B49C'], night: ['#73463C', '#452C3F'] },
  slate: { day: ['#D2E0EE', '#B0C5DE'], night: ['#375873', '#283856'] },
  rose: { day: ['#FFCFE1', '#F5AAC7'], night: ['#743C5E', '#452C4D'] },
  amber: { day: ['#FFE6B8', '#F5CB8A'], night: ['#6B5232', '#433539'] },
};
