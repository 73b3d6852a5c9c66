/** Returns the palette keys `{ background, foreground }` of a button `variant`. */
export function getControlColors(variant, accent) {
  return {
    primary: { background: 'primary', foreground: 'onPrimary' },
    danger: { background: 'error', foreground: 'onError' },
    tonal: { background: `${accent ?? 'primary'}Container`, foreground: accent ?? 'primary' },
    surface: { background: 'surface', foreground: accent ?? 'onSurface' },
    muted: { background: 'surfaceVariant', foreground: accent ?? 'onSurface' },
    text: { background: undefined, foreground: accent ?? 'onSurface' },
  }[variant];
}
