import { RoutePickerView, showOutputSwitcher } from '../../modules/audio-route/index.js';

/** iOS supplies its own button. On Android, `renderButton(showPicker)` renders one. */
export function AudioRouteButton({ iconColor, activeIconColor, style, renderButton }) {
  if (!RoutePickerView) return renderButton(showOutputSwitcher);
  return <RoutePickerView iconColor={iconColor} activeIconColor={activeIconColor} style={style} />;
}
