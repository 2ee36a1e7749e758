import type { WidgetWriter } from '../services/services';
import NativeWidgetSnapshot from './specs/NativeWidgetSnapshot';

export const widgetWriter: WidgetWriter = {
  writeSnapshot: json => NativeWidgetSnapshot.writeSnapshot(json),
  clearSnapshot: () => NativeWidgetSnapshot.clearSnapshot(),
};
