import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';

import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { useTimezoneSetting } from '@/hooks/profile/useProfileWrites';
import { getTimezoneCity } from '@/utils/time/getTimezoneCity';

import { TimezoneList } from './TimezoneList';

export function TimezoneRow(): ReactElement {
  const [setting, saveSetting] = useTimezoneSetting();
  const [isOpen, setIsOpen] = useState(false);
  const city = getTimezoneCity(setting.timezone);
  return (
    <>
      <SettingRow
        icon={Globe}
        label="Time zone"
        value={setting.isTimezoneAutomatic ? `Automatic · ${city}` : city}
        onPress={() => setIsOpen(true)}
      />
      <Sheet variant="list" title="Time zone" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TimezoneList
          setting={setting}
          onSelect={(selection) => {
            setIsOpen(false);
            saveSetting(selection);
          }}
        />
      </Sheet>
    </>
  );
}
