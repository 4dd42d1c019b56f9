import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SettingRow } from '@/components/ui/SettingRow';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { useDeviceSettings } from '@/hooks/session/useDeviceSettings';

const options = [
  { appearance: 'system', label: 'System', icon: Smartphone },
  { appearance: 'light', label: 'Light', icon: Sun },
  { appearance: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AppearanceRow(): ReactElement {
  const settings = useDeviceSettings();
  const selectedAppearance = useStore(settings, (state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  const items = options.map(({ appearance, ...item }) => ({
    ...item,
    isSelected: appearance === selectedAppearance,
    onPress: () => settings.setState({ appearance }),
  }));
  return (
    <>
      <SettingRow
        icon={SunMoon}
        label="Appearance"
        value={items.find((item) => item.isSelected)?.label}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title="Appearance"
        items={items}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
