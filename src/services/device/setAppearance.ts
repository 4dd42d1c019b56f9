import { Appearance } from 'react-native';

import type { AppearanceName } from './DeviceServices';

export function setAppearance(appearance: AppearanceName): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
